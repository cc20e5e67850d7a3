import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { type ColorToken, RADII } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'background', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  rarity: { background: 'rarityContainer', foreground: 'onRarityContainer' },
  strong: { background: 'rarityStrong', foreground: 'onRarityStrong' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type BadgeTone = keyof typeof TONES;

export function Badge({ label, icon, tone }: { label: string; icon: IconSource; tone: BadgeTone }) {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon source={icon} size={13} color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
