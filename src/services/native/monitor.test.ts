import type { Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createMonitor } from './monitor';

// Expo's fetch is native. Node's implements the same standard, and only the outer context still has it under Jest.
jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('node:vm').runInThisContext('fetch') }));
jest.useFakeTimers();

const INSTALL_ID = '0b9f6a52-3c1e-4d7a-9f10-5a2c8e7d4b61';

let server: Server;

async function startServer(respond: (response: ServerResponse) => void) {
  const requests: object[] = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, contentType: headers['content-type'], body: await text(request) });
    respond(response);
    server.emit('recorded');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { monitor: createMonitor({ event: `${origin}/events`, deletion: `${origin}/deletions` }), requests };
}

async function stopServer() {
  if (server?.listening) {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
}

afterEach(stopServer);

describe('requestDeletion', () => {
  it('posts the install ID as JSON', async () => {
    const { monitor, requests } = await startServer(response => response.end());

    await monitor.requestDeletion(INSTALL_ID);

    expect(requests).toEqual([
      { method: 'POST', url: '/deletions', contentType: 'application/json', body: JSON.stringify({ installId: INSTALL_ID }) },
    ]);
  });

  it.each([200, 202, 204])('resolves on status %d', async (status) => {
    const { monitor } = await startServer(response => response.writeHead(status).end());

    await expect(monitor.requestDeletion(INSTALL_ID)).resolves.toBeUndefined();
  });

  it.each([403, 503])('rejects on status %d', async (status) => {
    const { monitor } = await startServer(response => response.writeHead(status).end());

    await expect(monitor.requestDeletion(INSTALL_ID)).rejects.toThrow(`status=${status}`);
  });

  it.each([302, 307])('rejects a redirect with status %d without following it', async (status) => {
    const { monitor, requests } = await startServer(response => response.writeHead(status, { location: '/other' }).end());

    await expect(monitor.requestDeletion(INSTALL_ID)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });

  it('rejects when no response arrives within 10 s', async () => {
    const { monitor } = await startServer(() => jest.advanceTimersByTime(10_000));

    await expect(monitor.requestDeletion(INSTALL_ID)).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects when the server is unreachable', async () => {
    const { monitor } = await startServer(response => response.end());
    await stopServer();

    await expect(monitor.requestDeletion(INSTALL_ID)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  });
});

describe('track', () => {
  it('posts the event as JSON', async () => {
    const { monitor, requests } = await startServer(response => response.end());
    const event = { installId: INSTALL_ID, name: 'app_opened' } as const;

    monitor.track(event);
    await once(server, 'recorded');

    expect(requests).toEqual([{ method: 'POST', url: '/events', contentType: 'application/json', body: JSON.stringify(event) }]);
  });
});

describe('without URLs', () => {
  it('is not configured', () => {
    expect(createMonitor(null).isConfigured).toBe(false);
  });

  it('ignores an event', () => {
    expect(() => createMonitor(null).track({ installId: INSTALL_ID, name: 'app_opened' })).not.toThrow();
  });

  it('does not report a deletion as sent', async () => {
    await expect(createMonitor(null).requestDeletion(INSTALL_ID)).rejects.toThrow('isConfigured=false');
  });
});
