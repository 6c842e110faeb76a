import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { brotliCompressSync } from 'node:zlib';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/settings';
import { callTls, makeCertificate } from './certificate';
import { givenFolder, givenServer, givenSocket } from './fixtures';
import { driverOf } from './harness';

const SMTP_URL = 'smtp://mail.example.org';

test.each([
  ['PORT', { PORT: '80a' }],
  ['RATE_LIMIT', { RATE_LIMIT: '-1' }],
  ['TLS_CERT', { HOST: '0.0.0.0', SMTP_URL }],
  ['TLS_CERT', { TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }],
  ['SMTP_URL', { TRUST_PROXY: '127.0.0.1' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.org' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true', SMTP_URL }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://cases.example.org' }],
  ['DEV_ORIGIN', { DEV_ORIGIN: 'https://cases.example.org' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://db.example.org/x?sslmode=disable' }],
  [
    'DATABASE_URL',
    { DATABASE_URL: 'postgres://localhost/x?host=db.example.org&sslmode=no-verify' },
  ],
])('the start is refused by naming %s: %o', (name, env) => {
  expect(() => readSettings(env)).toThrow(name);
});

test('a remote database gets verified TLS, and a local one needs none', () => {
  const sslOf = (DATABASE_URL) => readSettings({ DATABASE_URL }).storage.connection.ssl;
  expect(sslOf('postgres://db.example.org/x')).toEqual({ rejectUnauthorized: true });
  expect(
    sslOf('postgres://[::1]/x') ?? sslOf('postgres:///x?host=/run/postgresql'),
  ).toBeUndefined();
});

test('HTTPS serves the API and the socket, with HSTS', async () => {
  const { env, ca } = makeCertificate(givenFolder());
  const { server } = await givenServer({ env });
  const email = 'anna@example.org';
  const { headers } = await callTls(ca, `${server.url}/api/auth/request-code`, { email });
  expect(headers['strict-transport-security']).toMatch(/max-age=\d{8}/);
  const code = server.lines.at(-1).slice(-6);
  const { body } = await callTls(ca, `${server.url}/api/auth/verify`, { email, code });
  expect((await givenSocket(server.url, JSON.parse(body).token, { ca })).socket.connected).toBe(
    true,
  );
});

test('mail goes through a real SMTP server, and text cannot become a header', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const env = {
    SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'desk@example.org',
  };
  const { server } = await givenServer({ env });
  const driver = driverOf(server.url, async () => /Subject: (\d{6})/.exec(received.at(-1).raw)[1]);
  const { admin } = await driver.foundSchool({ name: '<b>\r\nBcc: x@example.org', language: 'sv' });
  await admin.ok('POST', '/invites', { email: 'new@example.org', role: 'janitor' });
  await server.settle();

  const { to, raw } = received.at(-1);
  const [headers] = raw.split('\r\n\r\n');
  expect(to).toEqual(['new@example.org']);
  expect(headers).toMatch(/^From: desk@example.org/m);
  expect(headers).toMatch(/^Content-Type: text\/plain/m);
  expect(headers).not.toMatch(/^Bcc/m);
  expect(raw).toContain('har bjudit in');
  expect(server.lines.join()).not.toContain('Sign-in code');
});

test('the web app is served compressed, and only hashed files are cached long', async () => {
  const folder = givenFolder();
  const asset = 'assets/__node_modules/.fonts/inter.abc.ttf';
  const files = {
    'index.html': 'App',
    'sw.js': 'Worker',
    [asset]: 'Font',
    [`${asset}.br`]: brotliCompressSync('Font'),
    '../secret.txt': 'Secret',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, 'web', name)), { recursive: true });
    writeFileSync(join(folder, 'web', name), content);
  }
  const { server } = await givenServer({ webRoot: join(folder, 'web') });
  const get = (path) => fetch(`${server.url}/${path}`, { headers: { 'accept-encoding': 'br' } });

  for (const [path, body] of [
    ['', 'App'],
    ['cases/123?a=b.c', 'App'],
    ['sw.js', 'Worker'],
  ]) {
    const response = await get(path);
    expect([await response.text(), response.headers.get('cache-control')]).toEqual([
      body,
      'no-cache',
    ]);
    expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(response.headers.has('strict-transport-security')).toBe(false);
  }
  const { headers } = await get(asset);
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'br',
    expect.stringContaining('immutable'),
  ]);
  for (const path of [
    '_expo/static/gone.js',
    'assets/gone',
    'assets/',
    'api/gone',
    'api',
    '..%2Fsecret.txt',
    '%00.js',
    '%E0%A4%A',
  ]) {
    expect([400, 404], path).toContain((await get(path)).status);
  }
});

test('DEV_ORIGIN opens CORS to that origin alone', async () => {
  const DEV_ORIGIN = 'http://localhost:8081';
  const allowed = async ({ server }, origin) => {
    const headers = { origin, 'access-control-request-method': 'PUT' };
    const reply = await server.guest.send('OPTIONS', '/me', undefined, headers);
    return reply.headers.get('access-control-allow-origin');
  };
  const open = await givenServer({ env: { DEV_ORIGIN } });
  expect(await allowed(open, DEV_ORIGIN)).toBe(DEV_ORIGIN);
  expect(await allowed(open, 'http://localhost:1')).toBeNull();
  expect(await allowed(await givenServer(), DEV_ORIGIN)).toBeNull();
});
