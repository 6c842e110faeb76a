import { splitPath } from '@janitorial/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { PathText } from '@/components/locations/PathText';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Fact } from '@/components/ui/Fact';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { uploadStateOf } from '@/components/unsent/uploadState';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import type { CaseView } from '@/services/outbox/replay';
import { STATUS_ACCENTS } from '@/theme/palette';
import { PriorityMark, StatusBadge } from './CaseBadges';

interface CaseCardProps {
  view: CaseView;
  now: Date;
  /** More facts, in the row of priority and age. */
  children?: ReactNode;
  /** Below the part that opens the case, such as a button. */
  footer?: ReactNode;
}

export const CaseCard = memo(function CaseCard({
  view,
  now,
  children,
  footer,
}: CaseCardProps): ReactNode {
  const { t, formatAge } = useWording();
  const { id, title, status, priority, siteName, locationPath, createdAt } = view.summary;
  const hasSeveralSites = useMemberState(({ directory }) => (directory.sites?.length ?? 0) > 1);
  const upload = uploadStateOf(view, t);

  return (
    <Box className="flex-row overflow-hidden rounded-card border border-line bg-card">
      <Box className="w-1" style={{ backgroundColor: STATUS_ACCENTS[status] }} />
      <Box className="flex-1">
        <Tappable
          role="button"
          onPress={() => router.push(`/cases/${id}`)}
          className="gap-2 p-4 active:bg-quiet"
        >
          <Text weight="semibold">{title}</Text>
          <Fact icon={MapPin}>
            <PathText
              names={[...(hasSeveralSites ? [siteName] : []), ...splitPath(locationPath)]}
            />
          </Fact>
          <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
            <StatusBadge view={view} />
            <PriorityMark priority={priority} />
            <Fact icon={Clock}>{formatAge(createdAt, now)}</Fact>
            {children}
            {upload && <Badge {...upload} />}
          </Box>
        </Tappable>
        {footer && <Box className="px-4 pb-4">{footer}</Box>}
      </Box>
    </Box>
  );
});
