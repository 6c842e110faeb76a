import { dayOf } from '@janitorial/domain';
import { isAccepting } from '@/components/cases/CaseBadges';
import type { Wording } from '@/locales/wording';
import type { CaseView } from '@/services/outbox/replay';

/** The status in the words that answer "has anyone seen it?". */
export function statusSentenceOf(
  view: CaseView,
  readerId: string,
  now: Date,
  { t, formatName, phraseDay }: Wording,
): string {
  const { status, assigneeId, assigneeName, plannedDate } = view.summary;
  if (status === 'open' && view.unsent[0]?.kind === 'report') return t('sentence.unsent');
  if (isAccepting(view)) return t('sentence.accepting');
  if (status === 'on_hold' || status === 'cancelled') return t(`sentence.${status}`);
  if (!assigneeName) return t('sentence.open');

  const isOverdue = status === 'planned' && plannedDate !== null && plannedDate < dayOf(now);
  const stage = status === 'open' ? 'reopened' : status;
  return t(`sentence.${isOverdue ? 'overdue' : stage}${assigneeId === readerId ? '_mine' : ''}`, {
    name: formatName(assigneeName),
    day: plannedDate ? phraseDay(plannedDate, now) : '',
  });
}
