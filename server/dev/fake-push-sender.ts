import { type PushPayload, PushSender } from '../src/push/push-sender.js';

export interface PushMessage {
  token: string;
  payload: PushPayload;
}

export class FakePushSender extends PushSender {
  private readonly messages: PushMessage[] = [];

  send(token: string, payload: PushPayload): Promise<void> {
    this.messages.push({ token, payload });
    return Promise.resolve();
  }

  /** Oldest first. */
  listMessages(token?: string): PushMessage[] {
    return this.messages.filter((message) => !token || message.token === token);
  }
}
