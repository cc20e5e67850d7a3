import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { RADII } from '@/theme';

import { Icon } from './Icon';

/** A filled circle with a check mark, or an empty ring. The row around it exposes the state. */
export function CheckMark({ isChecked, size = 28 }: { isChecked: boolean; size?: number }) {
  const colors = useColors();
  const stateStyle = isChecked
    ? { backgroundColor: colors.primary }
    : { borderWidth: 1.5, borderColor: colors.outline };
  return (
    <View style={[styles.mark, { width: size, height: size }, stateStyle]}>
      {isChecked && <Icon source={Check} size={size * 0.6} color="onPrimary" strokeWidth={2.75} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
