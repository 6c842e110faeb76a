import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useDeferredValue, type ReactNode } from 'react';
import { TINTS } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { needsAttention } from '@/services/outbox/items';

export function UnsentCount(): ReactNode {
  const { t } = useWording();
  // Deferred, so that Submit does not wait for a screen that is out of view.
  const count = useDeferredValue(useMemberState(({ outbox }) => outbox.items.length));
  const hasStuck = useMemberState(({ outbox }) => outbox.items.some(needsAttention));
  if (count === 0) return null;
  const tint = hasStuck ? 'red' : 'amber';
  return (
    <Tappable
      role="button"
      aria-label={t('unsent.count', { count })}
      onPress={() => router.navigate('/unsent')}
      className={`min-h-12 flex-row items-center gap-1.5 rounded-full px-3 active:opacity-70 ${TINTS[tint]}`}
    >
      <Icon glyph={hasStuck ? CircleAlert : CloudUpload} tone={tint} />
      <Text weight="semibold" tone={tint}>
        {count}
      </Text>
    </Tappable>
  );
}
