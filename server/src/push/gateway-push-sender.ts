import type { PushConfig } from '../config/config.js';
import { type PushPayload, PushSender } from './push-sender.js';

const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts `{ token, payload }` to the operator's gateway. */
export class GatewayPushSender extends PushSender {
  constructor(
    private readonly gatewayUrl: string,
    private readonly bearerToken?: string,
  ) {
    super();
  }

  async send(token: string, payload: PushPayload): Promise<void> {
    const response = await fetch(this.gatewayUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(this.bearerToken && { Authorization: `Bearer ${this.bearerToken}` }),
      },
      body: JSON.stringify({ token, payload }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The push gateway refused the message.'), { code: `HTTP_${response.status}` });
    }
  }
}

export function createPushSender({ PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN }: PushConfig): PushSender | null {
  return PUSH_GATEWAY_URL ? new GatewayPushSender(PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN) : null;
}
