import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { PushMessage } from '../../dev/fake-push-sender.js';

export const REFUSED_ADDRESS = 'refused@example.com';
export const REFUSED_PUSH_TOKEN = 'refused-push-token';

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Returns the address of a loopback port that was just released, so a connection to it is refused. */
export async function getClosedAddress(): Promise<string> {
  const server = createServer();
  const address = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return address;
}

export async function startSmtpServer() {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error(`No mailbox ${address}`) : undefined),
    onData(stream, _session, callback) {
      buffer(stream)
        .then(async (message) => emails.push(await PostalMime.parse(message)))
        .then(() => callback(), callback);
    },
  });
  return { url: `smtp://${await listenOnLoopback(smtpServer.server)}`, emails, close: () => smtpServer.close() };
}

export async function startPushGateway() {
  const requests: { authorization?: string; body: PushMessage }[] = [];
  const server = createServer((request, response) => {
    void json(request).then((content) => {
      const body = content as PushMessage;
      requests.push({ authorization: request.headers.authorization, body });
      response.writeHead(body.token === REFUSED_PUSH_TOKEN ? 502 : 204).end();
    });
  });
  return { url: `http://${await listenOnLoopback(server)}/push`, requests, close: () => server.close() };
}
