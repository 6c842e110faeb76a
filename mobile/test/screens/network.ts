// React Native's XMLHttpRequest over Node's HTTP client, form parts that name a file included.
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { pathOf } from './fileSystem';

const BOUNDARY = 'phone-form-boundary';

export const network = { isConnected: true, listeners: new Set() };

export function setConnected(isConnected) {
  network.isConnected = isConnected;
  network.listeners.forEach((listener) => listener({ isConnected }));
}

function encodeForm(form) {
  const parts = form.getParts().flatMap(({ headers, string, uri }) => [
    `--${BOUNDARY}\r\n${Object.entries(headers)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('')}\r\n`,
    uri ? readFileSync(pathOf(uri)) : string,
    '\r\n',
  ]);
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

export class PhoneRequest {
  onloadend = null;
  headers = {};
  upload = { addEventListener() {}, removeEventListener() {} };
  removeEventListener() {}
  addEventListener() {}
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }
  getAllResponseHeaders() {
    return Object.entries(this.replyHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }
  abort() {
    this.call?.destroy();
  }
  send(body) {
    const type = this.headers['content-type'] ?? 'multipart/form-data';
    // Android's client refuses a form under any other type.
    if (!network.isConnected || (body?.getParts && !type.startsWith('multipart/')))
      return void setTimeout(() => this.onerror({}));
    const form = body?.getParts && { 'content-type': `${type}; boundary=${BOUNDARY}` };
    this.call = request(
      this.url,
      { method: this.method, headers: { ...this.headers, ...form }, agent: false },
      async (reply) => {
        const bytes = Buffer.concat(await reply.toArray().catch(() => []));
        Object.assign(this, {
          status: reply.statusCode,
          replyHeaders: reply.headers,
          responseText: bytes.toString(),
          response: new Uint8Array(bytes).buffer,
        });
        this.onloadend();
      },
    );
    this.call.on('error', () => this.onerror({})).end(form ? encodeForm(body) : body);
  }
}
