import { router, usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { isStuck, needsAttention, type OutboxItem } from '@/services/outbox/items';
import { causeOf } from './cause';

const markOf = (item: OutboxItem): string =>
  `${item.id} ${item.lastError} ${item.photos.filter(isStuck).length}`;

/** Tells the author that something did not go through, wherever they are. It stays until it is seen. */
export function StuckAlert(): ReactNode {
  const { t, describeFailure } = useWording();
  const path = usePathname();
  const items = useMemberState((state) => state.outbox.items);
  const [seenMarks, setSeenMarks] = useState<string[]>([]);

  const stuck = items.filter(needsAttention);
  const item = stuck.find((candidate) => !seenMarks.includes(markOf(candidate)));
  if (!item) return null;

  const markSeen = (): void =>
    setSeenMarks([
      ...seenMarks,
      ...stuck.filter(({ caseId }) => caseId === item.caseId).map(markOf),
    ]);
  // These two screens show the item itself.
  if (path === '/unsent' || path === `/cases/${item.caseId}`) {
    markSeen();
    return null;
  }
  return (
    <Toast
      icon={CircleAlert}
      tone="red"
      title={describeFailure(causeOf(item) ?? 'internal')}
      body={`${t('unsent.stuck')}: ${item.caseTitle}`}
      onPress={() => router.navigate('/unsent')}
      onClose={markSeen}
    />
  );
}
