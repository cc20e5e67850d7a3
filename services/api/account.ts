import type { AxiosInstance } from 'axios';

export async function deleteAccount(authenticatedClient: AxiosInstance): Promise<void> {
  await authenticatedClient.delete('/account');
}
