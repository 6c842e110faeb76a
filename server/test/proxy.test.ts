// Needs nginx, so it runs only with TEST_NGINX=1. The proxy's settings are those of the manual.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { callTls, makeCertificate } from './certificate';
import { givenFolder, givenSchool, givenSocket } from './fixtures';
import { freePort } from './ports';

test.runIf(process.env.TEST_NGINX)(
  'behind nginx, the API and the socket work over HTTPS',
  async () => {
    const env = { TRUST_PROXY: '127.0.0.1', SMTP_URL: 'smtp://127.0.0.1' };
    const { server, school, reporter } = await givenSchool({ env, onMail() {} });
    const folder = givenFolder();
    const { ca } = makeCertificate(folder);
    const address = `127.0.0.1:${await freePort()}`;
    const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
    const site = /```nginx\n([^`]+)```/
      .exec(manual)[1]
      .replace('listen 443', `listen ${address}`)
      .replaceAll('/etc/janitorial', folder)
      .replace('http://127.0.0.1:8080', server.url);
    const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
      (name) => `${name}_temp_path ${name};`,
    );
    const config = join(folder, 'nginx.conf');
    writeFileSync(
      config,
      `daemon off; master_process off; pid pid; events {} http { access_log off; ${tempPaths.join(' ')} ${site} }`,
    );
    const nginx = spawn('nginx', ['-p', folder, '-c', config, '-e', 'stderr'], {
      stdio: 'inherit',
    });
    const exited = once(nginx, 'exit');
    onTestFinished(async () => {
      nginx.kill();
      await exited;
    });

    const url = `https://${address}`;
    await expect
      .poll(() => callTls(ca, `${url}/api/health`), { timeout: 10_000 })
      .toMatchObject({ status: 200 });
    const asked = await callTls(ca, `${url}/api/auth/request-code`, { email: reporter.email });
    expect(asked).toMatchObject({
      status: 204,
      headers: { 'strict-transport-security': expect.any(String) },
    });
    const { payloadsOf } = await givenSocket(url, reporter.token, { ca });
    const { id } = await school.report(reporter);
    await expect.poll(() => payloadsOf('case.changed')).toEqual([{ caseId: id, version: 1 }]);
    expect(
      (await reporter.send('GET', '/me', undefined, { 'x-forwarded-proto': 'http' })).status,
    ).toBe(403);
  },
);
