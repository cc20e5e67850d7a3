import Supercluster from 'supercluster';

import type { Coordinates } from '../catalog/types';
import { getCameraBounds, getCameraOffset, type MapCamera, type Size, TILE_SIZE } from './camera';

/** Items that are one cluster at this zoom are within about 300 m, and stay one cluster at any higher zoom. */
const MAX_CLUSTER_ZOOM = 14;
const CLUSTER_RADIUS = 62;

export interface ClusterIndex<Item> {
  items: readonly Item[];
  tree: Supercluster<{ itemIndex: number }, { itemIndex: number }>;
}

/** One item, or several that are too close to draw separately. */
export interface Cluster<Item> extends Coordinates {
  /** The member that comes first in the indexed items. */
  firstItem: Item;
  itemCount: number;
  /** Null for a single item. */
  clusterId: number | null;
}

export function createClusterIndex<Item extends Coordinates>(items: readonly Item[]): ClusterIndex<Item> {
  const tree: ClusterIndex<Item>['tree'] = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ itemIndex }) => ({ itemIndex }),
    reduce(cluster, { itemIndex }) {
      cluster.itemIndex = Math.min(cluster.itemIndex, itemIndex);
    },
  });
  tree.load(
    items.map(({ lat, lng }, itemIndex) => ({
      type: 'Feature',
      properties: { itemIndex },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
  return { items, tree };
}

/** Returns at most `maxCount` clusters in a rectangle of `size` around `camera`, the nearest to its centre first. */
export function listClusters<Item>(
  { items, tree }: ClusterIndex<Item>,
  camera: MapCamera,
  size: Size,
  maxCount: number,
): Cluster<Item>[] {
  function getCentreDistance(position: Coordinates): number {
    const { x, y } = getCameraOffset(camera, position);
    return Math.hypot(x, y);
  }

  return tree
    .getClusters(getCameraBounds(camera, size), Math.min(MAX_CLUSTER_ZOOM, Math.round(camera.zoom)))
    .flatMap(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const firstItem = items[properties.itemIndex];
      if (firstItem === undefined) return [];
      const isCluster = 'cluster' in properties;
      const itemCount = isCluster ? properties.point_count : 1;
      return { lat, lng, firstItem, itemCount, clusterId: isCluster ? properties.cluster_id : null };
    })
    .sort((first, second) => getCentreDistance(first) - getCentreDistance(second))
    .slice(0, maxCount);
}

/** Returns the zoom at which the cluster splits, or null when it never does. */
export function getExpansionZoom({ tree }: ClusterIndex<unknown>, clusterId: number): number | null {
  const zoom = tree.getClusterExpansionZoom(clusterId);
  return zoom > MAX_CLUSTER_ZOOM ? null : zoom;
}

export function listClusterItems<Item>({ items, tree }: ClusterIndex<Item>, clusterId: number): Item[] {
  return tree.getLeaves(clusterId, Infinity).flatMap(({ properties }) => items[properties.itemIndex] ?? []);
}
