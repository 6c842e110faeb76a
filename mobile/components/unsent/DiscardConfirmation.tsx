import type { ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { goneWith } from '@/services/outbox/chain';
import { textOf, type OutboxItem } from '@/services/outbox/items';
import { photosDiscardedWith } from '@/services/outbox/outbox';

/** Says what a discard will lose. */
export function DiscardConfirmation({
  item,
  onClose,
}: {
  item: OutboxItem;
  onClose(): void;
}): ReactNode {
  const { t } = useWording();
  const { outbox } = useMembership().workspace;
  const gone = goneWith(
    useMemberState((state) => state.outbox.items),
    item,
  );
  const photoCount = gone.flatMap(photosDiscardedWith).length;
  const isUnsent = item.state !== 'sent';
  const task = useTask();

  const losses = [
    isUnsent && item.kind === 'report' && t('unsent.loseReport', { title: item.caseTitle }),
    isUnsent &&
      item.kind === 'action' &&
      t('unsent.loseAction', { action: t(`action.${item.payload.type}`) }),
    isUnsent && item.kind === 'action' && textOf(item) && t('unsent.loseText'),
    photoCount > 0 && t('unsent.losePhotos', { count: photoCount }),
    gone.length > 1 && t('unsent.loseLater', { count: gone.length - 1 }),
  ];

  return (
    <Confirmation
      title={t('unsent.discardTitle')}
      body={losses.filter(Boolean).join(' ')}
      failure={task.failure}
      choices={[
        {
          label: t('common.discard'),
          look: 'destructive',
          onPress: () => void task.run(() => outbox.discard(item).then(onClose)),
        },
      ]}
      dismissLabel={t('unsent.keep')}
      onDismiss={onClose}
    />
  );
}
