import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { useAccount, useAccountEmail, useGetAccountErrorMessage } from '@/hooks/useAccount';
import { useObservations } from '@/hooks/useRecords';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useShowToast } from '@/hooks/useToast';

import { SignedOutScreen } from './SignedOutScreen';

function DeletedDataCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const observationCount = useObservations().length;
  const items = [
    {
      icon: Bird,
      title: t('common.observationCount', { count: observationCount }),
      subtitle: t('account.deletion.observations'),
    },
    { icon: ListChecks, title: t('account.deletion.lists') },
    { icon: Bell, title: t('account.deletion.alerts') },
    { icon: Mail, title: t('account.deletion.email'), subtitle: email },
  ];
  return (
    <Card isFlush title={t('account.deletion.heading')}>
      {items.map(({ icon, ...texts }) => (
        <Row key={texts.title} {...texts} titleVariant="bodyStrong" leading={<IconTile icon={icon} tone="error" />} />
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const getErrorMessage = useGetAccountErrorMessage();
  const email = useAccountEmail();
  const { deleteAccount } = useAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [confirmDeletion, isDeleting] = useSingleFlight(async () => {
    setIsDialogVisible(false);
    setErrorMessage(null);
    try {
      await deleteAccount();
      showToast({ message: t('account.deletion.done') });
      router.dismissTo('/profile');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  if (email === null) return <SignedOutScreen />;
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          {errorMessage !== null && <Banner icon={CircleAlert} tone="error" message={errorMessage} />}
          <Button
            variant="destructive"
            label={t('account.deletion.action')}
            isBusy={isDeleting}
            disabled={isDeleting}
            onPress={() => setIsDialogVisible(true)}
          />
        </>
      }
    >
      <DeletedDataCard email={email} />
      <Banner
        icon={Download}
        message={t('account.deletion.exportHint')}
        action={{ label: t('account.deletion.export'), onPress: () => router.navigate('/export') }}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
