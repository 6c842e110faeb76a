import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Look } from '@/components/cases/looks';
import { isStuck } from '@/services/outbox/items';
import type { CaseView } from '@/services/outbox/replay';

const WAITING: Look = { icon: CloudUpload, tint: 'amber' };
const STUCK: Look = { icon: CircleAlert, tint: 'red' };

/** What of a case the server does not have yet, or null if it has it all. */
export function uploadStateOf(
  { unsent, photos }: CaseView,
  t: TFunction,
): (Look & { label: string }) | null {
  if (unsent.some(isStuck)) return { ...STUCK, label: t('unsent.stuck') };
  if (unsent.length > 0) return { ...WAITING, label: t('unsent.pending') };
  const queued = photos.flatMap((photo) => photo.queued ?? []);
  const stuck = queued.filter(isStuck);
  if (stuck.length > 0)
    return { ...STUCK, label: t('unsent.photosStuck', { count: stuck.length }) };
  return queued.length > 0
    ? { ...WAITING, label: t('unsent.photosWaiting', { count: queued.length }) }
    : null;
}
