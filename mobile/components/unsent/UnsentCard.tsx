import { availableActions } from '@janitorial/domain';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, useState, type ReactNode } from 'react';
import { Gallery } from '@/components/photos/Gallery';
import { Box } from '@/components/ui/Box';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { selectCaseView } from '@/services/cases/selectors';
import {
  carriesContent,
  isLink,
  isStuck,
  needsAttention,
  textOf,
  type OutboxItem,
} from '@/services/outbox/items';
import { causeOf } from './cause';
import { DiscardConfirmation } from './DiscardConfirmation';
import { RelocateSheet } from './RelocateSheet';

function State({ item, isHeldBack }: { item: OutboxItem; isHeldBack: boolean }): ReactNode {
  const { t, describeFailure } = useWording();
  const cause = causeOf(item);
  const why = cause ? describeFailure(cause) : undefined;
  if (needsAttention(item)) {
    const hasFailed = [item, ...item.photos].some(({ state }) => state === 'failed');
    return (
      <Notice
        icon={CircleAlert}
        tint="red"
        message={why ?? t('unsent.stuck')}
        detail={hasFailed ? t('unsent.failed') : undefined}
      />
    );
  }
  const message =
    item.state === 'sent'
      ? t('unsent.photosWaiting', { count: item.photos.length })
      : t('unsent.pending');
  return (
    <Notice
      icon={CloudUpload}
      tint="amber"
      message={message}
      detail={isHeldBack ? t('unsent.heldBack') : why}
    />
  );
}

interface UnsentCardProps {
  item: OutboxItem;
  /** On Case Detail, where the case's own title, text and photos are on screen already. */
  isInCase?: boolean;
}

/** One outbox item: what it holds, why it waits, and what can be done about it. */
export const UnsentCard = memo(function UnsentCard({ item, isInCase }: UnsentCardProps): ReactNode {
  const { t } = useWording();
  const { member, workspace } = useMembership();
  const view = useMemberState((state) => selectCaseView(state, member, item.caseId));
  const [dialog, setDialog] = useState<'discard' | 'relocate' | null>(null);
  const close = (): void => setDialog(null);
  const task = useTask();
  const { outbox } = workspace;

  const earlier = view?.unsent.filter(({ queuedAt }) => queuedAt < item.queuedAt) ?? [];
  const isHeldBack = item.state !== 'sent' && earlier.some(isStuck);
  const showsContent = !isInCase || (item.kind === 'action' && item.state === 'refused');

  function wayForward(): Pick<ButtonProps, 'label' | 'onPress'> | null {
    if (isHeldBack) return null;
    if (
      item.kind === 'report' &&
      (item.lastError === 'location_archived' || item.lastError === 'not_found')
    ) {
      return { label: t('unsent.relocate'), onPress: () => setDialog('relocate') };
    }
    if (!isLink(item) || item.state !== 'refused') {
      return { label: t('common.retry'), onPress: () => void task.run(() => outbox.retry(item)) };
    }
    if (!view) return null;
    // A newer version is only acted on where the user can see it.
    if (!isInCase)
      return { label: t('unsent.openCase'), onPress: () => router.push(`/cases/${item.caseId}`) };
    if (!availableActions(view.summary, member, new Date()).includes(item.payload.type))
      return null;
    return {
      label: t('unsent.sendAgain'),
      onPress: () => void task.run(() => outbox.resend(item, view.seen.version)),
    };
  }

  const forward = wayForward();
  const hasNothingToLose = item.state === 'refused' && !carriesContent(item);
  const kind = item.kind === 'report' ? t('unsent.report') : t(`action.${item.payload.type}`);

  return (
    <Card title={isInCase ? t('unsent.stuckKind', { kind }) : item.caseTitle}>
      {!isInCase && (
        <Text size="secondary" tone="muted">
          {item.kind === 'report' ? `${kind} · ${item.locationPath}` : kind}
        </Text>
      )}
      <State item={item} isHeldBack={isHeldBack} />
      {showsContent && textOf(item) !== '' && <Text selectable>{textOf(item)}</Text>}
      {showsContent && (
        <Gallery photos={item.photos.map((queued) => ({ id: queued.id, queued }))} />
      )}
      <FailureNotice failure={task.failure} />
      <Box className="flex-row flex-wrap gap-2">
        {forward && <Button look="filled" className="grow" {...forward} />}
        <Button
          label={t('common.discard')}
          look="warning"
          className="grow"
          onPress={() =>
            hasNothingToLose ? void task.run(() => outbox.discard(item)) : setDialog('discard')
          }
        />
      </Box>
      {dialog === 'discard' && <DiscardConfirmation item={item} onClose={close} />}
      {dialog === 'relocate' && item.kind === 'report' && (
        <RelocateSheet item={item} onClose={close} />
      )}
    </Card>
  );
});
