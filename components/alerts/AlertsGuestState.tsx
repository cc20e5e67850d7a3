import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

export function AlertsGuestState() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState speciesId="upupa-epops" title={t('alerts.guest.title')} message={t('alerts.guest.message')}>
      <Button label={t('alerts.guest.action')} onPress={() => router.navigate('/account/sign-in')} />
    </EmptyState>
  );
}
