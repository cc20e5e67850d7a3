import { useIsFocused } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { QuickLogButton } from '@/components/quickLog/QuickLogButton';
import { useExploreArea } from '@/hooks/useExploreArea';
import { useColors } from '@/hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme';

import { LocationRequest } from './LocationRequest';

const BUTTON_SIZE = 46;

/** The buttons above the sheet. They keep to the right, clear of the map provider's logo. */
export function MapActions({ onLocated }: { onLocated(): void }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const colors = useColors();
  const { area, preferences, locationStatus, isLocating, followDevice } = useExploreArea();
  const [isRequestVisible, setIsRequestVisible] = useState(false);
  const isFollowingDevice = preferences.chosenPlace === null;

  async function locateDevice() {
    const isLocated = (await followDevice()) === 'located';
    setIsRequestVisible(!isLocated);
    if (isLocated) onLocated();
  }

  function handleLocatePress() {
    // The system's permission prompt appears only after the user has read the reason.
    if (locationStatus === 'located' || locationStatus === 'unavailable') void locateDevice();
    else setIsRequestVisible(true);
  }

  return (
    <View style={styles.actions}>
      {area && isLocating && (
        <View style={[styles.floating, styles.spinner, { backgroundColor: colors.surface }]}>
          <ActivityIndicator aria-label={t('explore.location.locating')} color={colors.primary} />
        </View>
      )}
      {area && !isLocating && (
        <IconButton
          icon={isFollowingDevice ? LocateFixed : Locate}
          label={t('explore.location.show')}
          color={isFollowingDevice ? 'primary' : 'text'}
          size={BUTTON_SIZE}
          style={styles.floating}
          onPress={handleLocatePress}
        />
      )}
      <QuickLogButton style={[styles.floating, styles.quickLog]} />
      <Sheet
        title={t('explore.location.show')}
        isVisible={isRequestVisible && isFocused}
        onClose={() => setIsRequestVisible(false)}
      >
        <LocationRequest onRequest={() => void locateDevice()} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  floating: { boxShadow: FLOATING_SHADOW },
  spinner: { width: BUTTON_SIZE, height: BUTTON_SIZE, justifyContent: 'center', borderRadius: RADII.pill },
  quickLog: { minHeight: BUTTON_SIZE, flexShrink: 1, paddingRight: 18 },
});
