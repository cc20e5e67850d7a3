import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export async function requestCode(publicClient: AxiosInstance, body: Schemas['CodeRequest']): Promise<void> {
  await publicClient.post('/auth/request-code', body);
}

export async function verifyCode(
  publicClient: AxiosInstance,
  body: Schemas['VerifyRequest'],
): Promise<Schemas['AuthTokens']> {
  return (await publicClient.post<Schemas['AuthTokens']>('/auth/verify', body)).data;
}

export async function refreshTokens(publicClient: AxiosInstance, refreshToken: string): Promise<Schemas['AuthTokens']> {
  const body: Schemas['RefreshRequest'] = { refreshToken };
  return (await publicClient.post<Schemas['AuthTokens']>('/auth/refresh', body)).data;
}

/** Takes the token itself, because the session has already ended on the device. */
export async function logOut(publicClient: AxiosInstance, accessToken: string): Promise<void> {
  await publicClient.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${accessToken}` } });
}
