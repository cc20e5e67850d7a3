import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

/** Replaces an account screen that a guest has reached, by a link or through a forced sign-out. */
export function SignedOutScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('account.title')}>
      <EmptyState speciesId="luscinia-svecica" title={t('account.guest.title')} message={t('account.guest.message')}>
        <Button label={t('account.signIn.title')} onPress={() => router.navigate('/account/sign-in')} />
      </EmptyState>
    </Screen>
  );
}
