import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { type ColorToken, FONTS, MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isItalic?: boolean;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption'];

export function Text({ variant = 'body', color, isItalic, isCentered, style, ...textProps }: TextProps) {
  const colors = useColors();
  const colorToken = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[colorToken], flexShrink: 1, minWidth: 0 },
        isItalic && { fontFamily: FONTS.italic },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
