import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useAccountEmail } from '@/hooks/useAccount';

import { LatestChanges } from './LatestChanges';
import { RejectedRecords } from './RejectedRecords';
import { SignedOutScreen } from './SignedOutScreen';
import { SignOutRow } from './SignOutRow';
import { SyncStatusCard } from './SyncStatusCard';

export function AccountScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const email = useAccountEmail();
  if (email === null) return <SignedOutScreen />;

  return (
    <Screen title={t('account.title')}>
      <SyncStatusCard />
      <RejectedRecords />
      <LatestChanges />
      <SectionTitle title={t('account.yourAccount')} />
      <Card isFlush>
        <Row
          title={t('account.signedInAs')}
          titleVariant="bodyStrong"
          subtitle={email}
          leading={<IconTile icon={Mail} />}
        />
        <SignOutRow />
        <Row
          title={t('account.deletion.title')}
          titleVariant="bodyStrong"
          titleColor="error"
          leading={<IconTile icon={Trash} tone="error" />}
          hasChevron
          onPress={() => router.navigate('/account/delete')}
        />
      </Card>
    </Screen>
  );
}
