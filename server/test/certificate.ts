import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/** A self-signed certificate for 127.0.0.1. */
export function makeCertificate(folder: string) {
  const TLS_CERT = join(folder, 'cert.pem');
  const TLS_KEY = join(folder, 'key.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'ignore',
  });
  return { env: { TLS_CERT, TLS_KEY }, ca: readFileSync(TLS_CERT, 'utf8') };
}

/** A call that trusts only `ca`. With a body it is a POST. */
export async function callTls(ca: string, url: string, body?: object) {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const headers = { 'content-type': 'application/json' };
    request(url, { ca, headers, method: body ? 'POST' : 'GET', agent: false }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
