import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { FONTS, MIN_TOUCH_SIZE, RADII } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown at the end of the label's line, such as a character count. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="secondary">{label}</Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: error ? colors.error : validBorderColor,
          },
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1.5,
    borderRadius: RADII.field,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
