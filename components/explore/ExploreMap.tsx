import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import type { ListedSite } from '@/hooks/useExploreContent';
import type { Coordinates } from '@/lib/catalog/types';
import { createCamera, type MapCamera, type Size } from '@/lib/explore/camera';
import { createClusterIndex } from '@/lib/explore/clusters';
import type { Find } from '@/lib/explore/finds';
import {
  createHighlightMarkers,
  createUserMarker,
  expandCluster,
  listMarkers,
  type MapMarker,
} from '@/lib/explore/markers';
import type { Sighting } from '@/lib/explore/types';
import type { MapViewProps } from '@/services/device/map';

import { MapCanvas } from './MapCanvas';

/** Markers are mounted for this multiple of the map's size, so that a short drag uncovers no empty margin. */
const MARKER_AREA_SCALE = 1.5;
/** A press on a cluster zooms in at least this much. */
const MIN_ZOOM_STEP = 1.5;

interface ExploreMapProps extends Pick<
  MapViewProps,
  'targetCamera' | 'padding' | 'circle' | 'onCameraChange' | 'onPress'
> {
  /** Where the map stopped last. It decides which markers are mounted. */
  camera: MapCamera;
  size: Size;
  /** The most notable first. */
  finds: readonly Find[];
  sites: readonly ListedSite[];
  focusedSighting: Sighting | null;
  userPosition: Coordinates | null;
  onCameraRequest(camera: MapCamera): void;
  /** Called for a cluster that no zoom splits, with their sighting or site ids. */
  onSelectMembers(memberIds: string[]): void;
}

export function ExploreMap({
  camera,
  size: { width, height },
  finds,
  sites,
  focusedSighting,
  userPosition,
  onCameraRequest,
  onSelectMembers,
  ...mapProps
}: ExploreMapProps) {
  const router = useRouter();
  const focusedId = focusedSighting?.sightingId;
  const sightingIndex = useMemo(
    () => createClusterIndex(finds.map((find) => find.sighting).filter(({ sightingId }) => sightingId !== focusedId)),
    [finds, focusedId],
  );
  const siteIndex = useMemo(
    () =>
      createClusterIndex(
        sites.map(({ item }) => item).sort((first, second) => Number(second.isFeatured) - Number(first.isFeatured)),
      ),
    [sites],
  );
  const indexes = useMemo(() => ({ sightings: sightingIndex, sites: siteIndex }), [sightingIndex, siteIndex]);
  const markers = useMemo(
    () => [
      ...listMarkers(indexes, camera, { width: width * MARKER_AREA_SCALE, height: height * MARKER_AREA_SCALE }),
      ...(userPosition ? [createUserMarker(userPosition)] : []),
      ...(focusedSighting ? createHighlightMarkers(focusedSighting) : []),
    ],
    [camera, focusedSighting, height, indexes, userPosition, width],
  );

  function openMarker({ target, ...position }: MapMarker) {
    if (target?.kind === 'sighting') router.navigate(`/species/${target.sighting.speciesId}`);
    if (target?.kind === 'site') router.navigate(`/sites/${target.site.id}`);
    if (target?.kind !== 'cluster') return;
    const expansion = expandCluster(indexes, target.layer, target.clusterId);
    if ('memberIds' in expansion) onSelectMembers(expansion.memberIds);
    else onCameraRequest(createCamera(position, Math.max(expansion.zoom, camera.zoom + MIN_ZOOM_STEP)));
  }

  return <MapCanvas {...mapProps} markers={markers} onMarkerPress={openMarker} />;
}
