// What a member does in a schedule, each written in the journal as they would remember it.
import { availableActions, type ActionType } from '@janitorial/domain';
import { selectListedCases } from '../../../services/cases/selectors';
import { REPORT_DRAFT, type ReportDraft } from '../../../services/drafts/drafts';
import { isLink, isStuck, type OutboxItem } from '../../../services/outbox/items';
import type { CaseView } from '../../../services/outbox/replay';
import type { App, Move } from '../app';
import type { Phone } from '../phone';
import type { Dice } from './steps';

export interface Deed {
  id: string;
  caseId: string;
  type: ActionType | 'created';
  /** A report's title, or an action's text. */
  text: string | null;
  widths: number[];
  authorId: string;
  phone: Phone;
  /** The screen said "Pending upload". */
  isPromised: boolean;
  isDiscarded: boolean;
  /** What it may follow on the server: a version that was seen, or the id of a pending action. */
  mayFollow: (number | string)[];
}

// Weighted, so that cases get as far as done.
const USUAL_MOVES: ActionType[] = [
  ...(['accepted', 'assigned', 'planned', 'held', 'reopened'] as const),
  ...(['started', 'started', 'started', 'completed', 'completed', 'completed'] as const),
];

const memberOf = (app: App) => app.session!.me.member!;
const actionsOn = (app: App, { summary }: CaseView) =>
  availableActions(summary, memberOf(app), new Date(app.phone.world.clock.now()));
const listOf = (app: App) => selectListedCases(app.state, memberOf(app));
const widthsOf = (dice: Dice) => [11, 12, 13].slice(0, dice.pick([0, 0, 1, 1, 3]));

function lastSeen({ events, summary }: CaseView) {
  const move = events.findLast(({ type }) => type !== 'commented' && type !== 'created');
  return move?.isPending ? move.id : summary.version;
}

export class Journal {
  deeds: Deed[] = [];

  private begin(app: App, what: Pick<Deed, 'id' | 'caseId' | 'type' | 'text' | 'widths'>) {
    const deed: Deed = {
      ...what,
      authorId: memberOf(app).id,
      phone: app.phone,
      isPromised: false,
      isDiscarded: false,
      mayFollow: [],
    };
    this.deeds.push(deed);
    return deed;
  }

  private find = (id: string) => this.deeds.find((deed) => deed.id === id)!;

  /** A draft that came back after a kill is submitted in place of a new one. */
  async report(app: App, dice: Dice) {
    let draft = app.workspace.drafts.get(REPORT_DRAFT) as ReportDraft | undefined;
    if (!draft) {
      const [id, text, widths] = [
        app.workspace.newId(),
        `Case ${this.deeds.length}`,
        widthsOf(dice),
      ];
      this.begin(app, { id, caseId: id, type: 'created', text, widths });
      draft = await app.fillIn(text, widths, { id });
    }
    const deed = this.deeds.find(({ text }) => text === draft.title)!;
    await app.queue(draft);
    deed.isPromised = true;
    await app.workspace.drafts.put(REPORT_DRAFT, null);
  }

  private async act(app: App, view: CaseView, type: ActionType, dice: Dice) {
    const { maria, omar } = app.phone.world.school;
    const hasText = ['commented', 'held', 'completed', 'reopened'].includes(type);
    const deed = this.begin(app, {
      id: app.workspace.newId(),
      caseId: view.summary.id,
      type,
      text: hasText ? `Note ${this.deeds.length}` : null,
      widths: type === 'completed' ? widthsOf(dice) : [],
    });
    deed.mayFollow.push(lastSeen(view));
    const move = {
      id: deed.id,
      type,
      ...(hasText && { text: deed.text }),
      ...(type === 'assigned' && { assigneeId: dice.pick([maria, omar])!.id }),
      ...(type === 'planned' && { plannedDate: '2027-03-02', estimatedMinutes: 30 }),
    };
    await app.act(deed.caseId, move as Move, deed.widths, view.seen);
    deed.isPromised = true;
  }

  async comment(app: App, dice: Dice) {
    const view = dice.pick(listOf(app));
    if (view) await this.act(app, view, 'commented', dice);
  }

  /** Up to four moves on one case. Cancel is rare, since it ends the case. */
  async move(app: App, dice: Dice) {
    const wishes = dice.below(6) === 0 ? [...USUAL_MOVES, 'cancelled' as const] : USUAL_MOVES;
    const movesOn = (view: CaseView) => {
      const allowed = actionsOn(app, view);
      return wishes.filter((type) => allowed.includes(type));
    };
    const caseId = dice.pick(listOf(app).filter((view) => movesOn(view).length > 0))?.summary.id;
    for (let left = dice.below(4); caseId && left >= 0; left--) {
      const view = app.view(caseId);
      const type = view && dice.pick(movesOn(view));
      if (type) await this.act(app, view, type, dice);
    }
  }

  /** Takes the way forward that the screen offers for a stuck item. */
  async mend(app: App, item: OutboxItem) {
    const { outbox } = app.workspace;
    const view = app.view(item.caseId);
    if (view?.unsent.some((other) => other.queuedAt < item.queuedAt && isStuck(other))) return;
    if (item.lastError === 'location_archived') {
      const names = { siteName: 'Main campus', locationPath: 'Building A › Room 102' };
      return outbox.relocate(item, { ...app.phone.world.school.room102, ...names });
    }
    if (!isLink(item) || item.state !== 'refused') return outbox.retry(item);
    if (!view || !actionsOn(app, view).includes(item.payload.type)) return;
    this.find(item.id).mayFollow.push(lastSeen(view));
    await outbox.resend(item, view.seen.version);
  }

  /** Discarding a report or a completion also gives up what depends on it. */
  async discard(app: App, item: OutboxItem) {
    const target = this.find(item.id);
    const later = this.deeds
      .slice(this.deeds.indexOf(target) + 1)
      .filter(({ caseId, phone }) => caseId === target.caseId && phone === target.phone)
      .filter(({ authorId }) => authorId === target.authorId);
    const dependsOnIt = ({ type }: Deed) =>
      item.state !== 'sent' &&
      (target.type === 'created' || (target.type === 'completed' && type === 'reopened'));
    for (const deed of [target, ...later.filter(dependsOnIt)]) deed.isDiscarded = true;
    await app.workspace.outbox.discard(item);
  }
}
