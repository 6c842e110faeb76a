import { reopenTimeLeft, type Case } from '@janitorial/domain';
import type { TFunction } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { FailureNotice } from '@/components/ui/Notice';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useQueueAction, type ActionFields } from '@/hooks/useQueueAction';
import { useTask } from '@/hooks/useTask';
import { carriesContent, isLink } from '@/services/outbox/items';
import type { CaseView, SeenVersion } from '@/services/outbox/replay';
import { tray } from '@/services/push/tray';
import { inBackground } from '@/services/tasks';
import { AssignSheet } from './AssignSheet';
import { PlanSheet } from './PlanSheet';
import { RemarkSheet } from './RemarkSheet';
import { useOffer, type Move } from './useOffer';

// Start takes Accept's place, and Cancel case takes Submit's. A double tap must not press them.
const DOUBLE_TAP_MS = 400;

function mainMoveOf(moves: Move[], { status }: Case): Move | undefined {
  const likely: (Move | false)[] = [
    'completed',
    'started',
    status === 'open' && 'assigned',
    'accepted',
    status === 'accepted' && 'planned',
  ];
  return likely.find((move): move is Move => move !== false && moves.includes(move));
}

function describeTimeToReopen(doneAt: string, now: Date, t: TFunction): string {
  const minutes = Math.floor(reopenTimeLeft(doneAt, now) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return t('remark.daysToReopen', { count: Math.floor(hours / 24) });
  return hours >= 1
    ? t('remark.hoursToReopen', { count: hours })
    : t('remark.minutesToReopen', { count: minutes });
}

export function ActionBar({ view, now }: { view: CaseView; now: Date }): ReactNode {
  const { t } = useWording();
  const queueAction = useQueueAction();
  const { basis, moves: offered, isOutdated, reload } = useOffer(view, now);
  const [asked, setAsked] = useState<{ move: Move; seen: SeenVersion } | null>(null);
  const [isResting, setIsResting] = useState(view.unsent[0]?.kind === 'report');
  const task = useTask();

  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  // A new action would wait behind a refused one, so its note is dealt with first.
  const isBlocked = view.unsent.some(
    (item) => isLink(item) && item.state === 'refused' && carriesContent(item),
  );
  const moves = isBlocked ? [] : offered;
  const subject = basis.summary;
  const main = mainMoveOf(moves, subject);
  const timeToReopen =
    subject.doneAt && moves.includes('reopened')
      ? describeTimeToReopen(subject.doneAt, now, t)
      : undefined;

  async function act(fields: ActionFields, seen = asked?.seen ?? basis.seen): Promise<void> {
    await queueAction(view, seen, fields);
    setIsResting(true);
    inBackground(tray.askPermission());
  }

  function press(move: Move): void {
    if (move === 'accepted' || move === 'started') void task.run(() => act({ type: move }));
    else setAsked({ move, seen: basis.seen });
  }

  const close = (): void => setAsked(null);
  const sheet = { onAct: act, onClose: close };
  const buttonOf = (move: Move): ReactNode => (
    <Button
      key={move}
      label={t(`action.${move}`)}
      isMain={move === main}
      look={move === 'cancelled' ? 'warning' : undefined}
      isDisabled={isResting}
      className={move === main ? 'grow-[3] basis-40' : 'grow'}
      onPress={() => press(move)}
    />
  );

  return (
    <>
      {(moves.length > 0 || isOutdated) && (
        <Footer>
          <FailureNotice failure={asked ? null : task.failure} />
          {isOutdated && (
            <Button
              look="link"
              icon={RefreshCw}
              label={t('detail.updated')}
              className="bg-blue-tint"
              onPress={reload}
            />
          )}
          {timeToReopen && (
            <Text size="secondary" tone="muted" className="text-center">
              {timeToReopen}
            </Text>
          )}
          <Box className="flex-row flex-wrap gap-2">
            {moves.filter((move) => move !== main).map(buttonOf)}
            {main && buttonOf(main)}
          </Box>
        </Footer>
      )}
      {asked?.move === 'planned' && <PlanSheet subject={subject} {...sheet} />}
      {asked?.move === 'assigned' && <AssignSheet subject={subject} {...sheet} />}
      {(asked?.move === 'held' || asked?.move === 'completed' || asked?.move === 'reopened') && (
        <RemarkSheet caseId={subject.id} type={asked.move} hint={timeToReopen} {...sheet} />
      )}
      {asked?.move === 'cancelled' && (
        <Confirmation
          title={t('remark.cancelTitle')}
          body={t('remark.cancelBody')}
          failure={task.failure}
          choices={[
            {
              label: t('action.cancelled'),
              look: 'destructive',
              onPress: () => void task.run(() => act({ type: 'cancelled' }).then(close)),
            },
          ]}
          dismissLabel={t('remark.keepCase')}
          onDismiss={close}
        />
      )}
    </>
  );
}
