import { useLocalSearchParams } from 'expo-router';

import { SpeciesDetailScreen } from '@/components/speciesDetail/SpeciesDetailScreen';

export default function SpeciesDetailRoute() {
  const { speciesId } = useLocalSearchParams<{ speciesId: string }>();
  return <SpeciesDetailScreen speciesId={speciesId} />;
}
