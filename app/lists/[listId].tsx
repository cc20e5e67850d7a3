import { useLocalSearchParams } from 'expo-router';

import { ListDetailScreen } from '@/components/lists/ListDetailScreen';

export default function ListDetailRoute() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return <ListDetailScreen key={listId} listId={listId} />;
}
