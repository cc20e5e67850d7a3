import { AlertSettingsScreen } from '@/components/alerts/AlertSettingsScreen';

export default function AlertSettingsRoute() {
  return <AlertSettingsScreen />;
}
