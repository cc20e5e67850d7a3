import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose(): void;
  /** A tall sheet fills the screen, and its children scroll themselves. Any other sheet fits and scrolls them. */
  isTall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ title, isVisible, onClose, isTall, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top + 12, paddingBottom: insets.bottom };
  return (
    <Overlay label={title} isVisible={isVisible} position="bottom" onClose={onClose}>
      <View style={[styles.sheet, isTall && styles.tall, insetStyle, { backgroundColor }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} size={40} onPress={onClose} />
        </View>
        {isTall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, overflow: 'hidden' },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.titleInset,
    paddingRight: 14,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.padding },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.padding, paddingTop: SPACING.gap, paddingBottom: 12 },
});
