import { Image } from 'expo-image';
import Bird from 'lucide-react-native/icons/bird';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useAdapters } from '@/hooks/useContainer';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import { useColors } from '@/hooks/useTheme';
import { findSpecies } from '@/services/catalog';
import { RADII } from '@/theme';

interface SpeciesImageProps {
  speciesId: string;
  /** A thumbnail stays sharp up to about 110 points. */
  resolution: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
}

/** A species' primary figure. Screen readers skip it, because the species' name always stands beside it. */
export function SpeciesImage({ speciesId, resolution, style }: SpeciesImageProps) {
  const { t } = useTranslation();
  const { assets } = useAdapters();
  const backgroundColor = useColors().illustrationBackground;
  const name = useGetSpeciesName()(speciesId);
  const key = findSpecies(speciesId)?.illustrationKeys[0] ?? '';
  const source = resolution === 'full' ? assets.getIllustration(key) : assets.getThumbnail(key);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {source === undefined ? (
        <Icon source={Bird} size={28} color="text" strokeWidth={1.5} />
      ) : (
        <Image
          source={source}
          recyclingKey={key}
          contentFit="contain"
          accessibilityLabel={t('species.illustrationOf', { name })}
          style={styles.image}
        />
      )}
    </View>
  );
}

export function SpeciesThumbnail({ speciesId, width = 64 }: { speciesId: string; width?: number }) {
  const sizeStyle = { width, height: Math.round(width * 0.84) };
  return <SpeciesImage speciesId={speciesId} resolution="thumbnail" style={[styles.thumbnail, sizeStyle]} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '94%', height: '94%' },
  thumbnail: { borderRadius: RADII.thumbnail },
});
