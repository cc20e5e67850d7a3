import type { AxiosInstance } from 'axios';

import type { SearchArea } from '@/lib/explore/types';

import type { Schemas } from './types';

const FEED_DAY_COUNT = 7;

export async function fetchSightings(
  publicClient: AxiosInstance,
  { centre, radiusKm }: SearchArea,
  signal: AbortSignal,
): Promise<Schemas['NearbySighting'][]> {
  const params = { lat: centre.lat, lng: centre.lng, radiusKm, days: FEED_DAY_COUNT };
  return (await publicClient.get<Schemas['NearbySighting'][]>('/sightings', { params, signal })).data;
}
