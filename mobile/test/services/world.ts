import type { CaseDetail, CasePage, Location, Member, NewCase } from '@janitorial/domain';
import type { Place } from '../../services/store/placesSlice';
import type { Move } from './app';
import type { Backend } from './backend';
import type { FakeClock } from './clock';
import { Wire } from './network';
import { Phone } from './phone';
import { foundSchool, type Person, type School } from './school';

/** A school on the server, its phones, and their time. */
export class World {
  readonly wire: Wire;

  private constructor(
    readonly backend: Backend,
    readonly clock: FakeClock,
    readonly school: School,
  ) {
    this.wire = new Wire(backend.serve);
  }

  static async create(backend: Backend) {
    return new World(backend, backend.newClock(), await foundSchool(backend));
  }

  newId = () => this.backend.newId();
  settle = () => this.wire.settle();
  pass = (milliseconds: number) => this.clock.advance(milliseconds, this.settle);
  phone = () => new Phone(this);

  async signedIn(person: Person) {
    return (await this.phone().launch()).signIn(person);
  }

  /** Calls the server from outside any phone, once the phones have done what they can. */
  async send({ token }: Pick<Person, 'token'>, route: string, body?: object) {
    await this.settle();
    const [method, path] = route.split(' ') as [string, string];
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const payload = method === 'GET' ? undefined : JSON.stringify(body ?? {});
    return this.backend.serve({ method, url: `/api${path}`, headers, payload });
  }

  async call<Result>(...call: Parameters<World['send']>): Promise<Result> {
    const { status, body } = await this.send(...call);
    if (status >= 300) throw new Error(`${call[1]} answered ${status} ${body}`);
    return JSON.parse(body.toString() || 'null');
  }

  isValid = async (token: string) => (await this.send({ token }, 'GET /me')).status === 200;
  endToken = (token: string) => this.send({ token }, 'POST /auth/sign-out');

  reportAs(author: Person, title: string, more: Partial<NewCase> = {}) {
    const report = { id: this.newId(), ...this.school.room101, title, priority: 'normal', ...more };
    return this.call<CaseDetail>(author, 'POST /cases', report);
  }

  async actAs(actor: Person, caseId: string, move: Move) {
    const { version } = await this.detail(caseId);
    await this.call(actor, `POST /cases/${caseId}/events`, { id: this.newId(), version, ...move });
  }

  private async edit(list: string, resource: string, id: string, change: object) {
    const { head } = this.school;
    const { items } = await this.call<{ items: (Location | Member)[] }>(head, `GET ${list}`);
    const record = items.find((item) => item.id === id);
    await this.call(head, `PUT ${resource}/${id}`, { ...record, ...change });
  }

  archive({ siteId, locationId }: Place) {
    return this.edit(`/sites/${siteId}/locations`, '/locations', locationId, { archived: true });
  }

  updateMember({ id }: Person, change: Partial<Member>) {
    return this.edit('/members', '/members', id, change);
  }

  /** Newest first. */
  async list(query: Record<string, string> = {}) {
    const search = new URLSearchParams({ limit: '200', ...query });
    return (await this.call<CasePage>(this.school.head, `GET /cases?${search}`)).items;
  }

  detail(caseId: string) {
    return this.call<CaseDetail>(this.school.head, `GET /cases/${caseId}`);
  }

  async cases() {
    return Promise.all((await this.list()).map(({ id }) => this.detail(id)));
  }

  /** In alphabetical order. */
  async titles() {
    return (await this.list()).map(({ title }) => title).sort();
  }

  async timeline(caseId: string) {
    const { events } = await this.detail(caseId);
    return events.map(({ type, text }) => (text ? `${type}: ${text}` : type));
  }

  async photoWidths(caseId: string) {
    return (await this.detail(caseId)).photos.map(({ width }) => width).sort((a, b) => a - b);
  }
}
