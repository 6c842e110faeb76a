import { useRef, useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import { failureCodeOf, type FailureCode } from '@/services/api/failure';
import type { Draft } from '@/services/drafts/drafts';
import { inBackground } from '@/services/tasks';

export interface DraftForm<Kind extends Draft> {
  draft: Kind;
  wasRestored: boolean;
  /** Why the last keystroke is not on disk. */
  saveFailure: FailureCode | null;
  /** The draft as it is now, for code that has waited since it was drawn. */
  latest(): Kind;
  update(change: Partial<Kind>): void;
  /** Removes the draft from the disk, and begins a blank one. */
  restart(): void;
  /** Removes the draft from the disk, and leaves the form as it looks while it closes. */
  finish(): void;
}

/** A form's content, saved as it is typed. */
export function useDraft<Kind extends Draft>(
  name: string,
  blank: (id: string) => Kind,
): DraftForm<Kind> {
  const { drafts, newId } = useMembership().workspace;
  const [restored] = useState(() => drafts.get(name) as Kind | undefined);
  const [draft, setDraft] = useState(() => restored ?? blank(newId()));
  const [saveFailure, setSaveFailure] = useState<FailureCode | null>(null);
  const latest = useRef(draft);
  const isFinished = useRef(false);

  function show(next: Kind): void {
    latest.current = next;
    setDraft(next);
  }

  return {
    draft,
    wasRestored: draft.id === restored?.id,
    saveFailure,
    latest: () => latest.current,
    update(change) {
      if (isFinished.current) return;
      show({ ...latest.current, ...change });
      void drafts
        .put(name, latest.current)
        .then(() => null, failureCodeOf)
        .then(setSaveFailure);
    },
    restart() {
      inBackground(drafts.put(name, null));
      show(blank(newId()));
    },
    finish() {
      isFinished.current = true;
      inBackground(drafts.put(name, null));
    },
  };
}
