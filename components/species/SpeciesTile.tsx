import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import { useColors } from '@/hooks/useTheme';
import type { Species } from '@/lib/catalog/types';
import { RADII } from '@/theme';

import { SpeciesImage } from './SpeciesImage';
import { TickButton } from './TickButton';

/** A card of the picture grid. */
export const SpeciesTile = memo(function SpeciesTile({ species, isTicked }: { species: Species; isTicked: boolean }) {
  const router = useRouter();
  const backgroundColor = useColors().surface;
  const name = useGetSpeciesName()(species.id);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Touchable style={styles.link} onPress={() => router.navigate(`/species/${species.id}`)}>
        <SpeciesImage speciesId={species.id} resolution="full" style={styles.image} />
        <View style={styles.names}>
          <Text variant="name">{name}</Text>
          <Text variant="secondary" isItalic>
            {species.scientificName}
          </Text>
        </View>
      </Touchable>
      <TickButton speciesId={species.id} isTicked={isTicked} untickedBackground="surface" style={styles.tickButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  link: { flexGrow: 1 },
  image: { aspectRatio: 1.25, paddingTop: 10 },
  names: { gap: 1, paddingHorizontal: 13, paddingTop: 10, paddingBottom: 12 },
  tickButton: { position: 'absolute', top: 8, right: 8 },
});
