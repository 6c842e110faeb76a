import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/management/CardList';
import { ROLE_ICONS } from '@/components/people/PeopleRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { createTextFilter } from '@/services/management/people';

const LONGEST_UNSEARCHED = 8;

interface PersonSheetProps {
  chosenId: string | undefined;
  onChoose(id: string): void;
  onClose(): void;
}

/** Chooses whose plan to see. The member comes first. */
export function PersonSheet({ chosenId, onChoose, onClose }: PersonSheetProps): ReactNode {
  const { t } = useWording();
  const myId = useMembership().member.id;
  const staff = useMemberState((state) => state.directory.staff);
  const [query, setQuery] = useState('');
  const filter = useMemo(
    () =>
      createTextFilter(
        [...staff].sort((a, b) => Number(b.id === myId) - Number(a.id === myId)),
        ({ displayName }) => displayName,
      ),
    [staff, myId],
  );
  const isLong = staff.length > LONGEST_UNSEARCHED;

  return (
    <Sheet isTall={isLong} title={t('plan.person')} onClose={onClose}>
      <CardList
        items={filter(query)}
        keyOf={({ id }) => id}
        renderRow={({ id, role, displayName }) => (
          <Row
            role="radio"
            icon={ROLE_ICONS[role]}
            title={id === myId ? t('manage.you', { name: displayName }) : displayName}
            isChosen={id === chosenId}
            onPress={() => {
              onClose();
              onChoose(id);
            }}
          />
        )}
        header={
          isLong && (
            <SearchField label={t('schedule.searchPeople')} value={query} onChangeText={setQuery} />
          )
        }
        empty={<EmptyState icon={SearchX} title={t('schedule.noStaff')} />}
      />
    </Sheet>
  );
}
