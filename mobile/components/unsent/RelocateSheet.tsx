import { useState, type ReactNode } from 'react';
import { PlaceField } from '@/components/locations/PlaceField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { usePlaceChoice, type WantedPlace } from '@/hooks/usePlaceChoice';
import { useTask } from '@/hooks/useTask';
import type { ReportItem } from '@/services/outbox/items';

/** Gives a refused report another location. Its text and photos stay as they are. */
export function RelocateSheet({ item, onClose }: { item: ReportItem; onClose(): void }): ReactNode {
  const { t } = useWording();
  const { outbox } = useMembership().workspace;
  const [wanted, setWanted] = useState<WantedPlace>({
    siteId: item.payload.siteId,
    locationId: null,
  });
  const [isMissed, setIsMissed] = useState(false);
  const choice = usePlaceChoice(wanted);
  const task = useTask();

  async function send(): Promise<void> {
    if (!choice.place) return setIsMissed(true);
    await outbox.relocate(item, choice.place);
    onClose();
  }

  return (
    <FormSheet
      title={t('unsent.relocate')}
      submitLabel={t('unsent.sendAgain')}
      form={{ ...task, submit: () => void task.run(send) }}
      onClose={onClose}
    >
      <PlaceField
        choice={choice}
        error={isMissed && !choice.place ? t('report.needsLocation') : undefined}
        onChange={setWanted}
      />
    </FormSheet>
  );
}
