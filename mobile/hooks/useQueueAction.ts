import type { CaseAction } from '@janitorial/domain';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { carriesContent } from '@/services/outbox/items';
import type { CaseView, SeenVersion } from '@/services/outbox/replay';
import type { LocalPhoto } from '@/services/photos/localPhotos';
import { confirmByTouch } from '@/services/touch';

type Fields<Action> = Action extends unknown ? Omit<Action, 'id' | 'version'> : never;

export type ActionFields = Fields<CaseAction> & { id?: string; photos?: LocalPhoto[] };

/** Resolves once the action is in the outbox. `seen` is the version that the user was looking at. */
export type QueueAction = (
  view: CaseView,
  seen: SeenVersion,
  fields: ActionFields,
) => Promise<void>;

export function useQueueAction(): QueueAction {
  const { outbox, newId } = useMembership().workspace;
  const staff = useMemberState((state) => state.directory.staff);

  return async (
    { summary, unsent },
    { version, afterLinkId },
    { id = newId(), photos, ...fields },
  ) => {
    // Acting anew answers a refusal that holds nothing to lose, which would otherwise block the way.
    for (const item of unsent) {
      if (item.state === 'refused' && !carriesContent(item)) await outbox.discard(item);
    }
    const assignee =
      fields.type === 'assigned' ? staff.find((person) => person.id === fields.assigneeId) : null;
    await outbox.queueAction({
      caseId: summary.id,
      caseTitle: summary.title,
      action: fields.type === 'commented' ? { ...fields, id } : { ...fields, id, version },
      afterLinkId,
      assigneeName: assignee?.displayName,
      photos,
    });
    confirmByTouch();
  };
}
