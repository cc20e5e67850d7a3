import axios from 'axios';

import type { AlertPayload } from '@/lib/alerts/types';
import { readApiUrl } from '@/services/device/apiUrl';

import { useDevSettings } from '../devSettings';

const TIMEOUT_MS = 10_000;

export type PushPayload = AlertPayload & { title: string; body: string };

function createDevClient() {
  return axios.create({ baseURL: `${useDevSettings.getState().apiUrl ?? readApiUrl()}/dev`, timeout: TIMEOUT_MS });
}

/** Oldest first. */
export async function fetchPushPayloads(token: string): Promise<PushPayload[]> {
  const { data } = await createDevClient().get<{ payload: PushPayload }[]>('/push-messages', { params: { token } });
  return data.map((message) => message.payload);
}

export async function postSighting(sighting: Omit<AlertPayload, 'alertId'>): Promise<void> {
  await createDevClient().post('/sightings', sighting);
}

export async function fetchLatestCode(recipient: string): Promise<string | null> {
  const { data } = await createDevClient().get<{ text: string }[]>('/emails', { params: { recipient } });
  return data[0]?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}
