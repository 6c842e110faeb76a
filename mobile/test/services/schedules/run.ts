import { failureCodeOf } from '../../../services/api/failure';
import { needsAttention, type OutboxItem } from '../../../services/outbox/items';
import type { App } from '../app';
import type { Phone } from '../phone';
import type { Person } from '../school';
import type { World } from '../world';
import { Journal } from './deeds';
import { FATES, diceOf, type Dice, type Step, type StepKind } from './steps';
import { checkNothingIsStalled, checkScreen, judge } from './verdict';

const MINUTE = 60_000;
/** So many calls with no time passing are a loop. */
const STORM_CALLS = 1_000;
const WAITS = [1_000, 5_000, 16_000, MINUTE, 10 * MINUTE];
const SPOILED_ROUTES = [/^POST \/cases/, /events$/, /photos$/, /^(?!POST \/auth\/verify)/];

/** Two shared phones and four members. */
export class Run {
  private journal = new Journal();
  private otherIds: string[] = [];
  private tabs = new Map<Phone, App[]>();
  private members: Person[];
  private isRoomArchived = false;
  private isStorm = false;

  constructor(private world: World) {
    const { anna, maria, omar, head } = world.school;
    this.members = [maria, head, anna, omar];
  }

  private async signIn(app: App, person: Person) {
    await app.account.signOut();
    await app.account.verifyCode(person.email, await this.world.backend.newCodeFor(person.email));
  }

  private async liveTab(phone: Phone, dice: Dice) {
    const tabs = this.tabs.get(phone)!.filter(({ process }) => process.isAlive);
    if (tabs.length === 0) tabs.push(await phone.launch());
    this.tabs.set(phone, tabs);
    return dice.pick(tabs)!;
  }

  private async moveElsewhere(dice: Dice) {
    const { head, maria, omar } = this.world.school;
    const subject = dice.pick(await this.world.list({ status: 'open,accepted,planned,on_hold' }));
    if (!subject) return;
    const move = { id: this.world.newId(), type: 'assigned' as const };
    this.otherIds.push(move.id);
    const assigneeId = dice.pick([maria, omar])!.id;
    // A phone may get in first.
    await this.world.actAs(head, subject.id, { ...move, assigneeId }).catch(() => undefined);
  }

  private stepsFor(app: App, { fates }: Step, dice: Dice): Record<StepKind, () => unknown> {
    const { world, journal } = this;
    const { phone } = app;
    const changeMember = () => this.signIn(app, dice.pick(this.members)!);
    const signedIn = (deed: () => unknown) => (app.session ? deed : changeMember);
    const withItem = (items: () => OutboxItem[], deed: (item: OutboxItem) => unknown) =>
      signedIn(() => {
        const item = dice.pick(items());
        return item && deed(item);
      });
    return {
      report: signedIn(() => journal.report(app, dice)),
      comment: signedIn(() => journal.comment(app, dice)),
      move: signedIn(() => journal.move(app, dice)),
      mend: withItem(
        () => app.items.filter(needsAttention),
        (item) => journal.mend(app, item),
      ),
      discard: withItem(
        () => app.items,
        (item) => journal.discard(app, item),
      ),
      moveElsewhere: () => this.moveElsewhere(dice),
      spoilCalls() {
        const spoiled = dice.pick(SPOILED_ROUTES)!;
        let count = 0;
        phone.link.fate = ({ route, at }) => {
          this.isStorm ||= phone.link.calls.at(-STORM_CALLS)?.at === at;
          if (this.isStorm) return FATES.silence;
          return spoiled.test(route) && FATES[fates[count++ % fates.length]!];
        };
      },
      toggleNetwork() {
        phone.link.isUp = !phone.link.isUp;
        phone.hint(phone.link.isUp);
      },
      misleadHint: () => phone.hint(!phone.link.isUp),
      toggleFullDisk: () => (phone.disk.capacity = phone.disk.capacity ? 0 : Infinity),
      armKill: () => (phone.disk.writesBeforeKill = dice.below(12)),
      restart: () => app.process.kill(),
      openTab: async () => this.tabs.get(phone)!.push(await phone.launch()),
      changeMember,
      endToken: () => app.session && world.endToken(app.session.token),
      archiveRoom: async () => {
        if (!this.isRoomArchived) await world.archive(world.school.room101);
        this.isRoomArchived = true;
      },
      foreground: () => phone.foreground(),
      wait: () => world.pass(dice.pick(WAITS)!),
    };
  }

  private async take(step: Step) {
    const dice = diceOf(step.roll);
    const app = await this.liveTab([...this.tabs.keys()][step.phone]!, dice);
    if (!app.process.isAlive) return;
    const { session } = app;
    const done = Promise.resolve(this.stepsFor(app, step, dice)[step.kind]());
    const isTheApps = !['wait', 'moveElsewhere', 'archiveRoom', 'openTab'].includes(step.kind);
    await Promise.race(isTheApps ? [done, app.process.death] : [done]).catch((error: unknown) => {
      // A screen shows these failures, and closes when its session ends.
      const isShown = ['storage_full', 'network'].includes(failureCodeOf(error));
      if (!isShown && app.session?.token === session?.token) throw error;
    });
    if (!step.isHasty) await this.world.settle();
    if (app.process.isAlive && app.session) checkScreen(app, this.journal.deeds);
  }

  /** Each author comes back to a sound phone, and retries what failed. */
  private async recover(phone: Phone) {
    this.tabs.get(phone)!.forEach(({ process }) => process.kill());
    Object.assign(phone.disk, { capacity: Infinity, writesBeforeKill: Infinity });
    phone.link.mend();
    await phone.goOnline();
    const app = await phone.open();
    const shown: OutboxItem[] = [];
    for (const member of this.members) {
      const { deeds } = this.journal;
      if (!deeds.some((deed) => deed.phone === phone && deed.authorId === member.id)) continue;
      if (app.session?.me.member?.id !== member.id) await this.signIn(app, member);
      await this.world.pass(MINUTE);
      for (const item of app.items) {
        const hasFailed = [item, ...item.photos].some(({ state }) => state === 'failed');
        if (hasFailed) await app.workspace.outbox.retry(item);
      }
      await this.world.pass(MINUTE);
      checkScreen(app, deeds);
      checkNothingIsStalled(app.items);
      shown.push(...app.items);
    }
    app.process.kill();
    return shown;
  }

  /** Throws if the promise is broken. Answers with what became of each deed. */
  async play(steps: Step[]) {
    const { world } = this;
    for (const title of ['Leaking tap', 'Broken lamp']) {
      this.otherIds.push((await world.reportAs(world.school.anna, title)).id);
    }
    const first = diceOf(steps[0]!.roll);
    for (const member of [world.school.maria, first.pick(this.members)!]) {
      const app = await world.signedIn(member);
      this.tabs.set(app.phone, [app]);
    }
    try {
      for (const step of steps) await this.take(step);
      await world.settle();
      if (this.isStorm) throw new Error('A phone called the server without end');
      const shown: OutboxItem[] = [];
      for (const phone of this.tabs.keys()) shown.push(...(await this.recover(phone)));
      return judge(this.journal.deeds, shown, await world.cases(), this.otherIds);
    } finally {
      [...this.tabs.values()].flat().forEach(({ process }) => process.kill());
      await world.pass(MINUTE);
    }
  }
}
