import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '@/components/common/Chip';
import { useExploreArea } from '@/hooks/useExploreArea';
import { getAllTowns } from '@/services/catalog';
import { SPACING } from '@/theme';

import { LocationRequest } from './LocationRequest';

const SUGGESTED_TOWN_COUNT = 8;

/** The start of the Explore tab while it has no area: the location request, and the largest towns as an alternative. */
export function LocationPrompt() {
  const { followDevice, choosePlace } = useExploreArea();
  const towns = getAllTowns().slice(0, SUGGESTED_TOWN_COUNT);
  return (
    <>
      <View style={styles.request}>
        <LocationRequest onRequest={() => void followDevice()} />
      </View>
      <ChipBar>
        {towns.map((town) => (
          <Chip key={town.name} label={town.name} icon={MapPin} onPress={() => choosePlace(town)} />
        ))}
      </ChipBar>
    </>
  );
}

const styles = StyleSheet.create({
  request: { paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
});
