import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { type ColorToken, RADII } from '@/theme';

import { Icon, type IconSource } from './Icon';

const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  site: { background: 'siteContainer', foreground: 'site' },
  rarity: { background: 'rarityContainer', foreground: 'onRarityContainer' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface IconTileProps {
  icon: IconSource;
  tone?: keyof typeof TONES;
  size?: number;
}

/** An icon in a tinted circle, at the start of a row. */
export function IconTile({ icon, tone = 'primary', size = 42 }: IconTileProps) {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon source={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
