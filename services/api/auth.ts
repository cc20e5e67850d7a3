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

export async function logOut(authenticatedClient: AxiosInstance): Promise<void> {
  await authenticatedClient.post('/auth/logout');
}
