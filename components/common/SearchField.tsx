import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { FONTS, MIN_TOUCH_SIZE, RADII } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.surface;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }, style]}>
      <Icon source={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        style={[styles.input, { color: colors.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} size={36} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 15,
    paddingRight: 6,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 3,
    paddingVertical: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
