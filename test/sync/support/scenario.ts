import type { InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';

import type { CustomListInput } from '@/lib/lists/types';
import type { Observation, ObservationInput } from '@/lib/observations/types';
import type { Schemas } from '@/services/api/types';

import { type Interceptor, TestDevice } from './TestDevice';
import { VirtualClock } from './VirtualClock';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createObservationInput(fields: Partial<ObservationInput> = {}): ObservationInput {
  const place = { lat: 56.19731, lng: 16.39944, siteId: 'ottenby', placeName: 'Ottenby' };
  return {
    speciesId: 'parus-major',
    observedOn: '2024-05-01',
    count: 1,
    note: '',
    isShared: false,
    ...place,
    ...fields,
  };
}

export function createListInput(fields: Partial<CustomListInput> = {}): CustomListInput {
  return { name: 'Öland', type: 'project', startDate: null, endDate: null, siteId: null, speciesIds: null, ...fields };
}

export async function saveObservation(device: TestDevice, fields: Partial<ObservationInput>): Promise<Observation> {
  const [observation] = await device.records.saveObservations([createObservationInput(fields)]);
  return observation!;
}

export function listNotes(device: TestDevice): string[] {
  return device.records.observations.map(({ note }) => note).sort();
}

export function countUploadedRecords(request: InternalAxiosRequestConfig): number {
  if (request.url !== '/sync') return 0;
  const { observations, lists } = JSON.parse(request.data) as Schemas['SyncRequest'];
  return observations.length + lists.length;
}

/** Applies `interceptor` to the first request that uploads a record. */
export function interceptFirstUpload(interceptor: Interceptor): Interceptor {
  let isUsed = false;
  return (request, send) => {
    if (isUsed || countUploadedRecords(request) === 0) return send();
    isUsed = true;
    return interceptor(request, send);
  };
}

/** Runs `action` after the server has answered and before the device gets the answer. */
export function runInFlight(action: () => Promise<unknown>): Interceptor {
  return async (_request, send) => {
    const response = await send();
    await action();
    return response;
  };
}

/** Makes the server answer 401 to the access token that `device` holds now, as it does to an expired one. */
export function expireAccessToken(device: TestDevice): Interceptor {
  const expiredHeader = `Bearer ${device.tokens.accessToken}`;
  const { refreshToken } = device.tokens;
  return (request, send) => {
    // A token that is issued within the same second is identical, so the refresh token tells them apart.
    if (request.headers.Authorization === expiredHeader && device.tokens?.refreshToken === refreshToken) {
      request.headers.Authorization = 'Bearer expired';
    }
    return send();
  };
}

/** Creates one account with two signed-in, synced devices. */
export async function createAccountScenario(apiUrl: string) {
  const clock = new VirtualClock();
  const email = createEmail();
  const startGuestDevice = () => new TestDevice(apiUrl, clock).start();

  async function startSignedInDevice(accountEmail = email) {
    const device = await startGuestDevice();
    await device.signIn(accountEmail);
    await device.completeSync();
    return device;
  }

  const phone = await startSignedInDevice();
  const tablet = await startSignedInDevice();

  async function syncDevices(...devices: TestDevice[]) {
    for (const device of devices) await device.completeSync();
  }

  /** Saves an observation that both devices have. */
  async function saveSyncedObservation(fields: Partial<ObservationInput> = {}) {
    const observation = await saveObservation(phone, { note: 'original', ...fields });
    await syncDevices(phone, tablet);
    clock.advanceTime();
    return observation;
  }

  return { clock, email, phone, tablet, startGuestDevice, startSignedInDevice, syncDevices, saveSyncedObservation };
}
