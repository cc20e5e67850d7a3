import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsStackedLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { type ColorToken, RADII, SPACING } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  plain: { background: null, foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  plainDestructive: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({ label, icon, variant = 'primary', isCompact, isBusy, style, ...touchableProps }: ButtonProps) {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      hitSlop={isCompact ? 4 : 0}
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isStacked && icon && (
        <Icon source={icon} color={foreground} size={isCompact ? 17 : 20} strokeWidth={2.25} />
      )}
      <Text variant={isCompact ? 'label' : 'button'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 20,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: 40, maxWidth: '100%', gap: 6, paddingHorizontal: 14, paddingVertical: 6 },
});
