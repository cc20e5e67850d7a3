import { LinearGradient } from 'expo-linear-gradient';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useExploreArea } from '@/hooks/useExploreArea';
import { useExploreCamera } from '@/hooks/useExploreCamera';
import { useExploreContent } from '@/hooks/useExploreContent';
import { useExploreLayout } from '@/hooks/useExploreLayout';
import { useColors } from '@/hooks/useTheme';
import { createCamera, fitCamera, FOCUS_ZOOM, SWEDEN_AREA } from '@/lib/explore/camera';
import type { NamedPlace, Sighting } from '@/lib/explore/types';
import { isWithinRadius } from '@/lib/geography';
import { createPositionPlace } from '@/lib/places/placeNames';
import { getAllSites, getAllTowns } from '@/services/catalog';
import { FLOATING_SHADOW, SPACING } from '@/theme';

import { ExploreControls } from './ExploreControls';
import { ExploreMap } from './ExploreMap';
import { ExploreSheet } from './ExploreSheet';
import type { SheetPosition } from './FindSheet';
import { MapActions } from './MapActions';
import { PlaceResults } from './PlaceResults';

/** The map fades out over this distance below the search, so that the status bar and the chips stay legible. */
const FADE_HEIGHT = 64;

interface ExploreScreenProps {
  /** The sighting that an alert opened. It must keep its identity between renders. */
  focusedSighting: Sighting | null;
  /** Changes each time an alert is opened, also for the same sighting. */
  focusId: string;
  onClearFocus(): void;
}

function LoadedExploreScreen({ focusedSighting, focusId, onClearFocus }: ExploreScreenProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { area, preferences, choosePlace } = useExploreArea();
  const content = useExploreContent(focusedSighting);
  const layout = useExploreLayout(focusedSighting !== null);
  const [query, setQuery] = useState('');
  const [sheetPosition, setSheetPosition] = useState<SheetPosition>('collapsed');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isSearching = query.trim() !== '';

  // A new fix or radius must not move the map away from a focused sighting.
  const homeArea = focusedSighting ? null : area;
  const homeCamera = useMemo(
    () =>
      focusedSighting
        ? createCamera(focusedSighting, FOCUS_ZOOM)
        : fitCamera(homeArea ?? SWEDEN_AREA, layout.circleDiameter),
    [focusedSighting, homeArea, layout.circleDiameter],
  );
  const { camera, targetCamera, moveCamera, returnHome, reportCamera } = useExploreCamera(homeCamera);

  const [shownFocus, setShownFocus] = useState({ focusedSighting, focusId });
  if (shownFocus.focusedSighting !== focusedSighting || shownFocus.focusId !== focusId) {
    setShownFocus({ focusedSighting, focusId });
    resetOverlays();
    returnHome();
  }

  function resetOverlays() {
    setQuery('');
    setSelectedIds([]);
    setSheetPosition('collapsed');
  }

  function showArea() {
    resetOverlays();
    onClearFocus();
    returnHome();
  }

  function showPlace(place: NamedPlace) {
    choosePlace(place);
    showArea();
  }

  function searchVisibleArea() {
    showPlace({ ...camera, name: createPositionPlace(camera, getAllSites(), getAllTowns()).placeName });
  }

  const hasOverlay = isSearching || sheetPosition === 'expanded' || selectedIds.length > 0;
  useAndroidBack(hasOverlay ? resetOverlays : focusedSighting && onClearFocus);

  const isOutsideArea = homeArea !== null && !isWithinRadius(camera, homeArea.centre, homeArea.radiusKm);
  return (
    <GestureHandlerRootView>
      <View role="main" testID="explore-screen" style={styles.screen} onLayout={layout.onScreenLayout}>
        <ExploreMap
          camera={camera}
          targetCamera={targetCamera}
          size={layout.screenSize}
          padding={layout.getMapPadding(sheetPosition === 'minimized')}
          circle={area}
          finds={content.finds}
          sites={content.sites}
          focusedSighting={focusedSighting}
          userPosition={preferences.devicePosition}
          onCameraChange={reportCamera}
          onCameraRequest={moveCamera}
          onSelectMembers={(memberIds) => {
            setSelectedIds(memberIds);
            setSheetPosition('collapsed');
          }}
          onPress={() => {
            Keyboard.dismiss();
            setSelectedIds([]);
          }}
        />
        <LinearGradient
          colors={[`${colors.background}F2`, `${colors.background}00`]}
          style={[styles.fade, { height: layout.searchBottom + FADE_HEIGHT }]}
        />
        <View style={[styles.controls, { paddingTop: insets.top + SPACING.gutter }]}>
          <ExploreControls query={query} hasFilters={homeArea !== null && !isSearching} onQueryChange={setQuery} />
          {isOutsideArea && !hasOverlay && (
            <Button
              label={t('explore.searchHere')}
              icon={RefreshCw}
              variant="surface"
              isCompact
              style={styles.searchHere}
              onPress={searchVisibleArea}
            />
          )}
        </View>
        <View style={[styles.bottom, isSearching && styles.hidden]}>
          {sheetPosition !== 'expanded' && <MapActions onLocated={showArea} />}
          <ExploreSheet
            content={content}
            selectedIds={selectedIds}
            position={sheetPosition}
            collapsedHeight={layout.collapsedHeight}
            expandedHeight={layout.expandedHeight}
            onPositionChange={setSheetPosition}
            onClearSelection={() => setSelectedIds([])}
            onClearFocus={onClearFocus}
          />
        </View>
        <PlaceResults query={query} style={{ marginTop: layout.searchBottom + SPACING.gap }} onSelect={showPlace} />
      </View>
    </GestureHandlerRootView>
  );
}

/** The Explore tab: a map with the place search and the filters above it, and the find list below. */
export function ExploreScreen(props: ExploreScreenProps) {
  // Waiting for the stored area keeps the map from opening on all of Sweden and then jumping.
  return useExploreArea().arePreferencesLoaded ? <LoadedExploreScreen {...props} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { zIndex: 1, gap: 3, pointerEvents: 'box-none' },
  searchHere: { alignSelf: 'center', marginTop: 4, boxShadow: FLOATING_SHADOW },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
