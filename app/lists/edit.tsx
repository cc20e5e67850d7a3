import { useLocalSearchParams } from 'expo-router';

import { ListEditorScreen } from '@/components/lists/ListEditorScreen';

export default function ListEditorRoute() {
  const { listId, siteId, speciesId } = useLocalSearchParams<{
    listId?: string;
    siteId?: string;
    speciesId?: string;
  }>();
  return <ListEditorScreen listId={listId} siteId={siteId} speciesId={speciesId} />;
}
