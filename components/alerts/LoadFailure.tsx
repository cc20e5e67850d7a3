import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useRefreshAlerts } from '@/hooks/useAlertDelivery';
import { useSingleFlight } from '@/hooks/useSingleFlight';

/** Shown when the server has not answered and nothing is cached. */
export function LoadFailure({ message }: { message: string }) {
  const { t } = useTranslation();
  const [retryLoad, isRetrying] = useSingleFlight(useRefreshAlerts());
  return (
    <EmptyState speciesId="strix-aluco" message={message}>
      <Button label={t('common.retry')} isBusy={isRetrying} onPress={retryLoad} />
    </EmptyState>
  );
}
