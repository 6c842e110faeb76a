import { setImmediate as nextTurn } from 'node:timers/promises';
import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Clock } from '../../services/device/types';
import { never, type Process } from './process';

export interface Message {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

export interface Call {
  /** The method and the path, as in `POST /cases`. */
  route: string;
  /** The id of the case, event or photo that is sent. */
  id?: string;
  token?: string;
  at: number;
}

/** What befalls one call. With none of these it gets through. */
export interface Fate {
  /** `request` and `reply` fail at once. `silently` never answers. */
  lose?: 'request' | 'reply' | 'silently';
  /** Something other than the server answers. */
  answer?: Reply;
  requestDelay?: number;
  replyDelay?: number;
}

const text = (status: number, type: string, body: string, headers = {}): Fate => ({
  answer: { status, headers: { 'content-type': type, ...headers }, body: Buffer.from(body) },
});
const error = (status: number, code: string, headers = {}) =>
  text(status, 'application/json', JSON.stringify({ error: { code, message: code } }), headers);

export const CAPTIVE_PORTAL = text(200, 'text/html', '<h1>Welcome to guest Wi-Fi</h1>');
export const BAD_GATEWAY = text(502, 'text/html', '<h1>Bad Gateway</h1>');
export const SERVER_ERROR = error(500, 'internal');
export const slowDown = (seconds: number) =>
  error(429, 'rate_limited', { 'retry-after': String(seconds) });

/** Hands calls to the server one at a time while the devices are idle, so a run can be repeated. */
export class Wire {
  private jobs: (() => Promise<void>)[] = [];
  private pumping: Promise<void> | null = null;

  constructor(private serve: (message: Message) => Promise<Reply>) {}

  send(write: () => Promise<Message>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.jobs.push(() => write().then(this.serve).then(resolve, reject));
      this.pumping ??= this.pump();
    });
  }

  private async pump() {
    for (await nextTurn(); this.jobs.length > 0; await nextTurn()) await this.jobs.shift()!();
    this.pumping = null;
  }

  /** Resolves when all that is left waits for the clock. */
  settle = async () => {
    for (await nextTurn(); this.pumping; await nextTurn()) await this.pumping;
  };
}

async function messageOf(config: InternalAxiosRequestConfig): Promise<Message> {
  const { pathname, search } = new URL(axios.getUri(config));
  const message = {
    method: config.method!.toUpperCase(),
    url: pathname + search,
    headers: config.headers.toJSON(true) as Record<string, string>,
  };
  if (!(config.data instanceof FormData)) return { ...message, payload: config.data };
  const form = new Response(config.data);
  message.headers['Content-Type'] = form.headers.get('content-type')!;
  return { ...message, payload: Buffer.from(await form.arrayBuffer()) };
}

/** One device's way to the server. */
export class Link {
  isUp = true;
  calls: Call[] = [];
  fate: (call: Call) => Fate | undefined | false = () => undefined;

  constructor(
    private wire: Wire,
    private clock: Clock,
  ) {}

  /** The calls that sent a report, an action or a photo. */
  get writes() {
    return this.calls.filter(({ route }) => route.startsWith('POST /cases'));
  }

  /** The next `times` calls that match meet this fate. Others get through. */
  spoil(route: RegExp, fate: Fate, times = Infinity) {
    this.fate = (call) => route.test(call.route) && times-- > 0 && fate;
  }

  mend() {
    this.fate = () => undefined;
  }

  private wait = (milliseconds: number) =>
    new Promise<void>((resolve) => this.clock.after(milliseconds, resolve));

  private async carry(config: InternalAxiosRequestConfig): Promise<Reply> {
    const { data, method, url, headers } = config;
    const call = {
      route: `${method!.toUpperCase()} ${url}`,
      id: data instanceof FormData ? data.get('id') : data && JSON.parse(data).id,
      token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
      at: this.clock.now(),
    };
    this.calls.push(call);
    const fate: Fate = this.isUp ? this.fate(call) || {} : { lose: 'request' };
    if (fate.lose === 'silently') return never();
    if (fate.lose === 'request') throw new Error('Network Error');
    // A delayed request arrives even if its sender has given up by then.
    if (fate.requestDelay) await this.wait(fate.requestDelay);
    const reply = fate.answer ?? (await this.wire.send(() => messageOf(config)));
    if (fate.replyDelay) await this.wait(fate.replyDelay);
    if (fate.lose === 'reply' || !this.isUp) throw new Error('Network Error');
    return reply;
  }

  adapterOf(process: Process): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        if (!process.isAlive) return;
        const fail = process.whileAlive(reject);
        config.signal?.addEventListener?.('abort', () => fail(new Error('Aborted')));
        const answer = process.whileAlive(({ status, headers, body }: Reply) => {
          const isBinary = config.responseType === 'arraybuffer';
          const data = isBinary ? new Uint8Array(body).buffer : body.toString();
          resolve({ status, statusText: '', headers, data, config });
        });
        this.carry(config).then(answer, fail);
      });
  }
}
