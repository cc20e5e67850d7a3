import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export async function fetchPlaces(
  publicClient: AxiosInstance,
  query: string,
  signal: AbortSignal,
): Promise<Schemas['Place'][]> {
  return (await publicClient.get<Schemas['Place'][]>('/places', { params: { q: query }, signal })).data;
}
