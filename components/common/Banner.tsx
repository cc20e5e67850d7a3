import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';
import { type ColorToken, RADII, SPACING } from '@/theme';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { background: 'primaryContainer', foreground: 'text' },
  warning: { background: 'rarityContainer', foreground: 'onRarityContainer' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface BannerProps {
  icon: IconSource;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void; isBusy?: boolean };
}

/** A notice within a screen. An error banner is announced when it appears. */
export function Banner({ icon, message, tone = 'info', action }: BannerProps) {
  const { system } = useAdapters();
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];

  useEffect(() => {
    if (tone === 'error') system.announceMessage(message);
  }, [message, system, tone]);

  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon source={icon} color={foreground} />
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="surface" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
