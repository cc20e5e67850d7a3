import { InboxScreen } from '@/components/alerts/InboxScreen';

export default function InboxRoute() {
  return <InboxScreen />;
}
