import type { AxiosInstance } from 'axios';

import type { AlertSettings, InboxPage, NotificationLanguages } from '@/lib/alerts/types';

import type { Schemas } from './types';

const MAX_READ_ID_COUNT = 1000;

/** The account's settings, and the push token of the calling session. */
export interface SessionAlertSettings {
  settings: AlertSettings;
  pushToken: string | null;
}

export async function fetchAlertSettings(client: AxiosInstance): Promise<SessionAlertSettings> {
  const { data } = await client.get<Schemas['AlertSettings']>('/alert-settings');
  const { enabled, level, homeLat, homeLng, radiusKm, pushToken } = data;
  const home = homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
  return { settings: { enabled, level, home, radiusKm }, pushToken };
}

export async function putAlertSettings(
  client: AxiosInstance,
  { settings: { home, ...settings }, pushToken }: SessionAlertSettings,
  languages: NotificationLanguages,
): Promise<void> {
  const body: Schemas['AlertSettingsUpdate'] = {
    ...settings,
    homeLat: home?.lat ?? null,
    homeLng: home?.lng ?? null,
    pushToken,
    ...languages,
  };
  await client.put('/alert-settings', body);
}

export async function putPushToken(
  client: AxiosInstance,
  pushToken: string,
  languages: NotificationLanguages,
): Promise<void> {
  const body: Schemas['PushRegistration'] = { pushToken, ...languages };
  await client.put('/push-token', body);
}

export async function fetchInboxPage(client: AxiosInstance, cursor?: string): Promise<InboxPage> {
  const { data } = await client.get<Schemas['AlertPage']>('/alerts', { params: { cursor } });
  return {
    alerts: data.alerts.map(({ id, read, userId, pushStatus, ...fields }) => ({
      ...fields,
      alertId: id,
      isRead: read,
      pushStatus: pushStatus ?? 'absent',
    })),
    nextCursor: data.nextCursor,
  };
}

export async function postReadIds(client: AxiosInstance, alertIds: readonly string[]): Promise<void> {
  for (let startIndex = 0; startIndex < alertIds.length; startIndex += MAX_READ_ID_COUNT) {
    const body: Schemas['MarkReadRequest'] = { ids: alertIds.slice(startIndex, startIndex + MAX_READ_ID_COUNT) };
    await client.post('/alerts/read', body);
  }
}
