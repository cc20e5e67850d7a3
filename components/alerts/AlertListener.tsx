import { useAlertDelivery } from '@/hooks/useAlertDelivery';

/** A component of its own, so that its subscriptions do not render the navigator again. */
export function AlertListener() {
  useAlertDelivery();
  return null;
}
