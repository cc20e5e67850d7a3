import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState speciesId="cuculus-canorus" message={t('common.notFound.message')}>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/species')} />
      </EmptyState>
    </Screen>
  );
}
