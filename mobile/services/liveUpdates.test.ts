import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLiveUpdates } from './liveUpdates';

test('a reconnect tries the socket again at once, without the wait after its last failure', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  server.on('upgrade', (_, connection) => connection.destroy());
  await once(server, 'listening');
  // Socket.IO's own wait never ends.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const onWake = vi.fn(() => () => undefined);
  const device = { serverUrl: `http://127.0.0.1:${server.address().port}` };
  const { socket, stop } = startLiveUpdates({ device, connection: { onWake } }, {}, 'token');
  onTestFinished(() => {
    stop();
    server.close();
    vi.useRealTimers();
  });
  await new Promise((resolve) => socket.once('connect_error', resolve));

  const [[wake]] = onWake.mock.calls;
  wake();
  const [request] = await once(server, 'upgrade');
  expect(request.url).toMatch(/^\/api\/socket/);
});
