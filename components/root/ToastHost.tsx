import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAdapters, useAppStore } from '@/hooks/useContainer';
import { useColors } from '@/hooks/useTheme';
import { createToastStore } from '@/stores/toastStore';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme';

const ICONS = { success: CircleCheck, tick: Star, error: CircleAlert };
const DURATION_MS = 4500;
const DURATION_WITH_ACTION_MS = 8000;
/** A screen reader's user must first navigate to the action. */
const SCREEN_READER_DURATION_MS = 60_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;
/** In large text, a footer button can take two lines. */
const MAX_OFFSET_SCALE = 1.65;

export function ToastHost() {
  const { toast, hideToast } = useAppStore(createToastStore, (state) => state);
  const { system } = useAdapters();
  const backgroundColor = useColors().inverseSurface;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET * Math.min(system.useFontScale(), MAX_OFFSET_SCALE);

  useEffect(() => {
    if (!toast) return;
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    let timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    let isCurrent = true;
    void system.isScreenReaderEnabled().then((isEnabled) => {
      if (!isEnabled || !isCurrent || !toast.action) return;
      clearTimeout(timer);
      timer = setTimeout(hideToast, SCREEN_READER_DURATION_MS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [hideToast, system, toast]);

  if (!toast) return null;
  const { kind = 'success', message, action } = toast;
  return (
    <View role="status" style={[styles.toast, { backgroundColor, bottom }]}>
      <Icon source={ICONS[kind]} color="inversePrimary" isFilled={kind === 'tick'} />
      <Text variant="bodyStrong" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.padding,
    right: SPACING.padding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.padding,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 15 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
