import type { ActionType } from '@janitorial/domain';
import { useDraft, type DraftForm } from '@/hooks/useDraft';
import type { RemarkDraft } from '@/services/drafts/drafts';

/** Each case has a draft for each action that takes text. */
export function useRemarkDraft(caseId: string, type: ActionType): DraftForm<RemarkDraft> {
  return useDraft<RemarkDraft>(`${type}/${caseId}`, (id) => ({
    kind: 'remark',
    id,
    caseId,
    text: '',
    photos: [],
  }));
}
