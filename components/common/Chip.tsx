import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  icon?: IconSource;
  isSelected?: boolean;
  /** `radio` is one choice of several, `checkbox` a switchable filter, and `button` an action or a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  hasMenu?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  hasMenu,
  style,
  ...touchableProps
}: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected ? Check : icon;
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 5, bottom: 5 }}
      {...touchableProps}
      style={[styles.chip, { backgroundColor, borderColor: isSelected ? colors.primary : colors.border }, style]}
    >
      {leadingIcon && <Icon source={leadingIcon} size={16} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
      {hasMenu && <Icon source={ChevronDown} size={16} color={foreground} />}
    </Touchable>
  );
}

/** A chip that states a fact and cannot be pressed. */
export function FactChip({ label, icon }: { label: string; icon: IconSource }) {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon source={icon} size={16} />
      <Text variant="label">{label}</Text>
    </View>
  );
}

/** Chips that wrap on to further lines. */
export function ChipGroup({ children, isCentered }: { children: ReactNode; isCentered?: boolean }) {
  return <View style={[styles.group, isCentered && styles.centered]}>{children}</View>;
}

/** One line of chips that scrolls from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10 },
  centered: { justifyContent: 'center' },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: 6, paddingHorizontal: SPACING.gutter, paddingVertical: 5 },
});
