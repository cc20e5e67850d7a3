import Bell from 'lucide-react-native/icons/bell';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useObservations } from '@/hooks/useRecords';
import type { SignInForm } from '@/hooks/useSignInForm';

const BENEFITS = [
  { key: 'backup', icon: CloudCheck },
  { key: 'devices', icon: TabletSmartphone },
  { key: 'alerts', icon: Bell },
] as const;

interface EmailStepProps {
  form: SignInForm;
  onFieldLayout(event: LayoutChangeEvent): void;
}

export function EmailStep({ form, onFieldLayout }: EmailStepProps) {
  const { t } = useTranslation();
  const observationCount = useObservations().length;
  return (
    <>
      <EmptyState isCompact speciesId="luscinia-svecica" message={t('account.signIn.introduction')} />
      <Card onLayout={onFieldLayout}>
        <TextField
          label={t('account.signIn.email')}
          placeholder={t('account.signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          value={form.emailText}
          error={form.errorMessage}
          onChangeText={form.changeEmail}
          onSubmitEditing={form.sendCode}
        />
        {observationCount > 0 && (
          <Text variant="secondary">{t('account.signIn.guestRecords', { count: observationCount })}</Text>
        )}
      </Card>
      <Card isFlush>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            title={t(`account.signIn.benefits.${key}.title`)}
            titleVariant="bodyStrong"
            subtitle={t(`account.signIn.benefits.${key}.message`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
    </>
  );
}
