import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/hooks/useLayout';
import { useOverlayQueue } from '@/hooks/useOverlayQueue';
import { useColors } from '@/hooks/useTheme';

import { OverlayScope } from './OverlayScope';

interface OverlayProps {
  label: string;
  isVisible: boolean;
  position: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/** The only importer of react-native-modal. The native modal moves the focus in, and back when it closes. */
export function Overlay({ label, isVisible, position, onClose, children }: OverlayProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The library treats a duration of 0 as its default.
  const durationMs = useIsMotionReduced() ? 1 : 220;
  const isAtBottom = position === 'bottom';
  const { isMounted, reportHidden } = useOverlayQueue(isVisible);
  if (!isMounted) return null;

  return (
    <Modal
      role="group"
      aria-label={label}
      isVisible={isVisible}
      animationIn={isAtBottom ? 'slideInUp' : 'fadeIn'}
      animationOut={isAtBottom ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      customBackdrop={
        <View
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      }
      backdropOpacity={0.55}

      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={reportHidden}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isAtBottom ? -insets.bottom : 0}
        style={[styles.content, isAtBottom ? styles.bottom : styles.center]}
      >
        <OverlayScope>{children}</OverlayScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
