import type { Coordinates, Site } from '../catalog/types';
import { createCamera, getCameraOffset, type MapCamera, type Size } from './camera';
import {
  type Cluster,
  type ClusterId,
  type ClusterIndex,
  getExpansionZoom,
  listClusterItems,
  listClusters,
} from './clusters';
import {
  getCountImage,
  getSiteImage,
  getSpeciesImage,
  HIGHLIGHT_IMAGE,
  MARKER_ANCHOR,
  type MarkerLayer,
  PICTURE_CIRCLE,
  PIN_IMAGE,
  SITE_SQUARE_SIZE,
  USER_POSITION_IMAGE,
} from './markerImages';
import type { Sighting } from './types';

/** A symbol is one marker, and a second one for the count of a cluster. */
export const MAX_SYMBOL_COUNTS: Record<MarkerLayer, number> = { sightings: 45, sites: 30 };

/** A count badge takes the index above that of its symbol. */
const Z_INDEXES = { sites: 1, userPosition: 3, sightings: 4, highlight: 6, pin: 8 };

export type MarkerTarget =
  | { kind: 'sighting'; sighting: Sighting }
  | { kind: 'site'; site: Site }
  | { kind: 'cluster'; layer: MarkerLayer; clusterId: ClusterId };

export interface MapMarker extends Coordinates {
  /** It changes with the image, so that a mounted native marker is never redrawn. */
  key: string;
  imageName: string;
  zIndex: number;
  /** Null when a press does nothing. */
  target: MarkerTarget | null;
}

export interface MarkerIndexes {
  sightings: ClusterIndex<Sighting>;
  sites: ClusterIndex<Site>;
}

function createMarker(
  id: string,
  { lat, lng }: Coordinates,
  imageName: string,
  zIndex: number,
  target: MarkerTarget | null,
): MapMarker {
  return { key: `${id}/${imageName}`, lat, lng, imageName, zIndex, target };
}

function createSymbolMarkers(
  layer: MarkerLayer,
  cluster: Cluster<unknown>,
  id: string,
  imageName: string,
  itemTarget: MarkerTarget,
): MapMarker[] {
  const { clusterId, itemCount } = cluster;
  if (clusterId === null) return [createMarker(id, cluster, imageName, Z_INDEXES[layer], itemTarget)];
  const target: MarkerTarget = { kind: 'cluster', layer, clusterId };
  return [
    createMarker(id, cluster, imageName, Z_INDEXES[layer], target),
    createMarker(id, cluster, getCountImage(layer, itemCount), Z_INDEXES[layer] + 1, target),
  ];
}

function isCoveredByPicture(sitePosition: Coordinates, sightingPosition: Coordinates, zoom: number): boolean {
  const { x, y } = getCameraOffset(createCamera(sightingPosition, zoom), sitePosition);
  const pictureOffsetY = PICTURE_CIRCLE.y - MARKER_ANCHOR.y;
  // A site at or below the anchor shows most of its square.
  return y < -1 && Math.hypot(x, y - pictureOffsetY) < PICTURE_CIRCLE.radius + SITE_SQUARE_SIZE * 0.75;
}

/**
 * Returns the markers in a rectangle of `size` around `camera`. A cluster shows its first member with a count, so a
 * rarity that is indexed first stays visible at every zoom. A site under the picture of a bird is omitted.
 */
export function listMarkers(indexes: MarkerIndexes, camera: MapCamera, size: Size): MapMarker[] {
  const sightingClusters = listClusters(indexes.sightings, camera, size, MAX_SYMBOL_COUNTS.sightings);
  const siteClusters = listClusters(indexes.sites, camera, size, MAX_SYMBOL_COUNTS.sites).filter(
    (site) => !sightingClusters.some((sighting) => isCoveredByPicture(site, sighting, camera.zoom)),
  );
  return [
    ...siteClusters.flatMap((cluster) => {
      const site = cluster.firstItem;
      return createSymbolMarkers('sites', cluster, site.id, getSiteImage(site.type), { kind: 'site', site });
    }),
    ...sightingClusters.flatMap((cluster) => {
      const sighting = cluster.firstItem;
      const imageName = getSpeciesImage(sighting.speciesId);
      return createSymbolMarkers('sightings', cluster, sighting.sightingId, imageName, { kind: 'sighting', sighting });
    }),
  ];
}

export function createHighlightMarkers(sighting: Sighting): MapMarker[] {
  const target: MarkerTarget = { kind: 'sighting', sighting };
  return [
    createMarker('focus', sighting, HIGHLIGHT_IMAGE, Z_INDEXES.highlight, target),
    createMarker('focus', sighting, getSpeciesImage(sighting.speciesId), Z_INDEXES.highlight + 1, target),
  ];
}

export function createSiteMarker(site: Site): MapMarker {
  return createMarker(site.id, site, getSiteImage(site.type), Z_INDEXES.sites, null);
}

export function createUserMarker(position: Coordinates): MapMarker {
  return createMarker('user', position, USER_POSITION_IMAGE, Z_INDEXES.userPosition, null);
}

export function createPinMarker(position: Coordinates): MapMarker {
  return createMarker('pin', position, PIN_IMAGE, Z_INDEXES.pin, null);
}

/** Returns the zoom that splits a cluster, or the ids of its members when no zoom does. */
export function expandCluster(
  indexes: MarkerIndexes,
  layer: MarkerLayer,
  clusterId: ClusterId,
): { zoom: number } | { memberIds: string[] } {
  const zoom = getExpansionZoom(indexes[layer], clusterId);
  if (zoom !== null) return { zoom };
  const memberIds =
    layer === 'sites'
      ? listClusterItems(indexes.sites, clusterId).map((site) => site.id)
      : listClusterItems(indexes.sightings, clusterId).map((sighting) => sighting.sightingId);
  return { memberIds };
}
