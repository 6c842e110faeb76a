import fc from 'fast-check';
import { BAD_GATEWAY, CAPTIVE_PORTAL, SERVER_ERROR, slowDown, type Fate } from '../network';

export const FATES = {
  fine: {},
  lostRequest: { lose: 'request' },
  lostReply: { lose: 'reply' },
  silence: { lose: 'silently' },
  slowRequest: { requestDelay: 4_000 },
  slowReply: { replyDelay: 4_000 },
  requestPastTimeout: { requestDelay: 40_000 },
  replyPastTimeout: { replyDelay: 40_000 },
  captivePortal: CAPTIVE_PORTAL,
  badGateway: BAD_GATEWAY,
  serverError: SERVER_ERROR,
  slowDown: slowDown(20),
} satisfies Record<string, Fate>;

const WEIGHTS = {
  report: 5,
  comment: 5,
  move: 12,
  moveElsewhere: 3,
  mend: 6,
  discard: 2,
  spoilCalls: 7,
  toggleNetwork: 5,
  misleadHint: 1,
  toggleFullDisk: 1,
  armKill: 3,
  restart: 2,
  openTab: 1,
  changeMember: 2,
  endToken: 1,
  archiveRoom: 1,
  foreground: 2,
  wait: 6,
};

export type StepKind = keyof typeof WEIGHTS;

export interface Step {
  kind: StepKind;
  phone: number;
  /** Chooses among whatever the step can choose from. */
  roll: number;
  /** What befalls the next calls, over and over. */
  fates: (keyof typeof FATES)[];
  /** The next step comes while this one's calls are still under way. */
  isHasty: boolean;
}

const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));
const fate = fc.constantFrom(
  'fine',
  'fine',
  'fine',
  'lostReply',
  'lostReply',
  ...Object.keys(FATES),
);

const step = fc
  .record({
    kind: fc.constantFrom(...kinds),
    phone: fc.nat(1),
    roll: fc.nat(1_000_000),
    fates: fc.array(fate, { minLength: 1, maxLength: 7 }),
    isHasty: fc.boolean(),
  })
  .map((drawn) => ({ ...drawn, fates: drawn.kind === 'spoilCalls' ? drawn.fates : [] }) as Step);

export const schedule = fc.noBias(fc.array(step, { minLength: 1, maxLength: 50, size: 'max' }));

/** Several choices from one number. */
export function diceOf(roll: number) {
  let state = roll + 1;
  const below = (count: number) => (state = (state * 48_271) % 2_147_483_647) % count;
  const pick = <Item>(items: readonly Item[]) =>
    items.length > 0 ? items[below(items.length)] : undefined;
  return { below, pick };
}

export type Dice = ReturnType<typeof diceOf>;
