import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { type ColorToken, MIN_TOUCH_SIZE, RADII } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  size?: number;
  color?: ColorToken;
  background?: ColorToken | null;
}

export function IconButton({
  icon,
  label,
  size = 44,
  color = 'text',
  background = 'surface',
  style,
  ...touchableProps
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon source={icon} color={color} size={Math.min(22, size * 0.55)} strokeWidth={2.25} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
