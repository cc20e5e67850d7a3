import { useLocalSearchParams } from 'expo-router';

import { QuickLogScreen } from '@/components/quickLog/QuickLogScreen';

export default function QuickLogRoute() {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  return <QuickLogScreen key={siteId} siteId={siteId} />;
}
