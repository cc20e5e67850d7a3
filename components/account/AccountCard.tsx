import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useAccount, useAccountEmail } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { joinDetails } from '@/lib/formatting';
import { SPACING } from '@/theme';

import { SYNC_PHASE_STYLES } from './syncPhaseStyles';

function GuestCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { forcedSignOut } = useAccount();
  return (
    <Card isFlush>
      <Row
        title={t('account.guest.title')}
        subtitle={t('account.guest.message')}
        leading={<IconTile icon={Smartphone} size={52} />}
      />
      <View style={styles.actions}>
        {forcedSignOut !== null && forcedSignOut.unsyncedCount > 0 && (
          <Banner
            icon={CloudAlert}
            tone="warning"
            message={t('account.forcedSignOut.unsynced', {
              count: forcedSignOut.unsyncedCount,
              email: forcedSignOut.email,
            })}
          />
        )}
        <Button label={t('account.signIn.title')} onPress={() => router.navigate('/account/sign-in')} />
      </View>
    </Card>
  );
}

function SignedInCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { phase, title, waitingText } = useSyncStatus();
  return (
    <Card isFlush>
      <Row
        title={email}
        titleVariant="bodyStrong"
        subtitle={joinDetails(title, waitingText)}
        leading={<IconTile {...SYNC_PHASE_STYLES[phase]} size={52} />}
        hasChevron
        accessibilityHint={t('account.openHint')}
        onPress={() => router.navigate('/account')}
      />
    </Card>
  );
}

/** The account and its sync status, or the way to sign in. */
export function AccountCard() {
  const email = useAccountEmail();
  return email === null ? <GuestCard /> : <SignedInCard email={email} />;
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingHorizontal: SPACING.padding, paddingTop: 4, paddingBottom: 12 },
});
