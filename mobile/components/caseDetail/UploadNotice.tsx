import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { UnsentCard } from '@/components/unsent/UnsentCard';
import { uploadStateOf } from '@/components/unsent/uploadState';
import { useWording } from '@/contexts/WordingContext';
import { needsAttention } from '@/services/outbox/items';
import type { CaseView } from '@/services/outbox/replay';

/** What of this case the server does not have, and what to do about it. */
export function UploadNotice({ view }: { view: CaseView }): ReactNode {
  const { t } = useWording();
  const upload = uploadStateOf(view, t);
  const stuck = view.items.filter(needsAttention);
  const isUntold = view.summary.priority === 'urgent' && view.unsent[0]?.kind === 'report';
  return (
    <>
      {stuck.map((item) => (
        <UnsentCard key={item.id} item={item} isInCase />
      ))}
      {upload && stuck.length === 0 && (
        <Notice
          icon={upload.icon}
          tint={upload.tint}
          message={upload.label}
          detail={t('unsent.keepOpen')}
        />
      )}
      {isUntold && <Notice icon={Flag} tint="red" message={t('unsent.nobodyTold')} />}
    </>
  );
}
