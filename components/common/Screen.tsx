import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useColors } from '@/hooks/useTheme';
import { SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Past this scroll offset, a floating header gets a background so that text does not run behind its buttons. */
const OPAQUE_HEADER_OFFSET = 150;

interface ScreenProps {
  title?: string;
  /** Buttons that float over the content, for a screen without a title. They must offer the way back. */
  floatingHeader?: ReactNode;
  /** Appears between the floating buttons once the content's own heading has scrolled away. */
  floatingTitle?: string;
  /** A form is closed with a cross; other screens have a back arrow. */
  isForm?: boolean;
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** Set it when the children scroll themselves, as a list does. */
  hasOwnScrolling?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen above the tabs: safe areas, header, scrolling, keyboard avoidance and footer. */
export function Screen({
  title,
  floatingHeader,
  floatingTitle,
  isForm,
  headerActions,
  footer,
  hasOwnScrolling,
  scrollRef,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isTitleOnOwnLine = useIsStackedLayout() && Boolean(headerActions);
  const [isScrolled, setIsScrolled] = useState(false);
  const titleText = (
    <Text role="heading" variant="title" numberOfLines={3}>
      {title}
    </Text>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor }]}
    >
      <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {title !== undefined && (
          <View style={styles.header}>
            <View style={styles.headerLine}>
              <IconButton
                icon={isForm ? X : ChevronLeft}
                label={t(isForm ? 'common.close' : 'common.back')}
                onPress={goBack}
              />
              <View style={styles.fill}>{!isTitleOnOwnLine && titleText}</View>
              {headerActions}
            </View>
            {isTitleOnOwnLine && titleText}
          </View>
        )}
        {floatingHeader ? (
          <View style={[styles.floatingHeader, { top: insets.top }, isScrolled && { backgroundColor }]}>
            {floatingHeader}
            {isScrolled && (
              <View aria-hidden style={styles.floatingTitle}>
                <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {floatingTitle}
                </Text>
              </View>
            )}
          </View>
        ) : null}
        {hasOwnScrolling ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={50}
            onScroll={
              floatingHeader
                ? ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
                : undefined
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.padding, paddingVertical: 10 },
  headerLine: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  floatingHeader: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
    paddingTop: 18,
    paddingBottom: SPACING.gap,
    pointerEvents: 'box-none',
  },
  floatingTitle: {
    position: 'absolute',
    top: 18,
    bottom: SPACING.gap,
    left: 76,
    right: 76,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.padding },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.padding, paddingTop: SPACING.gap, paddingBottom: 12 },
});
