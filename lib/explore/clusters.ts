import Supercluster from 'supercluster';

import type { Coordinates } from '../catalog/types';
import { createRange } from '../collections';
import { getCameraBounds, getCameraOffset, type MapCamera, type Size, TILE_SIZE } from './camera';

/** Items that are one cluster at this zoom are within about 300 m, and stay one cluster at any higher zoom. */
const MAX_CLUSTER_ZOOM = 14;
const CLUSTER_RADIUS = 62;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

type ClusterTree = Supercluster<{ itemIndex: number }, { itemIndex: number }>;

export interface ClusterIndex<Item> {
  items: readonly Item[];
  /** Clusters one integer zoom on first use. Clustering all zooms at once takes several frames. */
  getTree(zoom: number): ClusterTree;
}

export interface ClusterId {
  zoom: number;
  treeId: number;
}

/** One item, or several that are too close to draw separately. */
export interface Cluster<Item> extends Coordinates {
  /** The member that comes first in the indexed items. */
  firstItem: Item;
  itemCount: number;
  /** Null for a single item. */
  clusterId: ClusterId | null;
}

function createClusterTree(items: readonly Coordinates[], zoom: number): ClusterTree {
  const tree: ClusterTree = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: zoom,
    maxZoom: zoom,
    map: ({ itemIndex }) => ({ itemIndex }),
    reduce(cluster, { itemIndex }) {
      cluster.itemIndex = Math.min(cluster.itemIndex, itemIndex);
    },
  });
  return tree.load(
    items.map(({ lat, lng }, itemIndex) => ({
      type: 'Feature',
      properties: { itemIndex },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

export function createClusterIndex<Item extends Coordinates>(items: readonly Item[]): ClusterIndex<Item> {
  const treesByZoom = new Map<number, ClusterTree>();
  return {
    items,
    getTree(zoom) {
      const tree = treesByZoom.get(zoom) ?? createClusterTree(items, zoom);
      treesByZoom.set(zoom, tree);
      return tree;
    },
  };
}

/** Returns at most `maxCount` clusters in a rectangle of `size` around `camera`, the nearest to its centre first. */
export function listClusters<Item>(
  { items, getTree }: ClusterIndex<Item>,
  camera: MapCamera,
  size: Size,
  maxCount: number,
): Cluster<Item>[] {
  function getCentreDistance(position: Coordinates): number {
    const { x, y } = getCameraOffset(camera, position);
    return Math.hypot(x, y);
  }

  const zoom = Math.min(MAX_CLUSTER_ZOOM, Math.round(camera.zoom));
  return getTree(zoom)
    .getClusters(getCameraBounds(camera, size), zoom)
    .flatMap(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const firstItem = items[properties.itemIndex];
      if (firstItem === undefined) return [];
      const isCluster = 'cluster' in properties;
      const itemCount = isCluster ? properties.point_count : 1;
      return { lat, lng, firstItem, itemCount, clusterId: isCluster ? { zoom, treeId: properties.cluster_id } : null };
    })
    .sort((first, second) => getCentreDistance(first) - getCentreDistance(second))
    .slice(0, maxCount);
}

export function listClusterItems<Item>({ items, getTree }: ClusterIndex<Item>, { zoom, treeId }: ClusterId): Item[] {
  return getTree(zoom)
    .getLeaves(treeId, Infinity)
    .flatMap(({ properties }) => items[properties.itemIndex] ?? []);
}

/** Returns the zoom at which the cluster splits, or null when it never does. */
export function getExpansionZoom(index: ClusterIndex<Coordinates>, clusterId: ClusterId): number | null {
  const members = listClusterItems(index, clusterId);
  const isSplit = (zoom: number) => createClusterTree(members, zoom).getClusters(WORLD_BOUNDS, zoom).length > 1;
  return createRange(clusterId.zoom + 1, MAX_CLUSTER_ZOOM).find(isSplit) ?? null;
}
