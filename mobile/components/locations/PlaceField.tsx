import type { TreeNode } from '@janitorial/domain';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Group } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Spinner } from '@/components/ui/EmptyState';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ErrorText } from '@/components/ui/Text';
import { useAccount, useIsOnline } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import type { PlaceChoice, WantedPlace } from '@/hooks/usePlaceChoice';
import { inBackground } from '@/services/tasks';
import { LocationSheet } from './LocationSheet';
import { shortNameOf } from './shortName';

interface PlaceFieldProps {
  choice: PlaceChoice;
  error?: string;
  onChange(place: WantedPlace): void;
}

/** Why there is nothing to choose from, or null if there is. */
function Obstacle({ choice: { sites, site, tree, failure } }: { choice: PlaceChoice }): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const isAdmin = useMembership().member.role === 'admin';
  const isOnline = useIsOnline();

  if (!sites || (site && !tree)) {
    const cause = isOnline ? failure : 'network';
    return cause ? (
      <FailureNotice failure={cause} onRetry={() => inBackground(account.refresh())} />
    ) : (
      <Spinner />
    );
  }
  if (sites.length === 0) return <Notice icon={Info} tint="amber" message={t('report.noSites')} />;
  if (!site || tree?.choosable.roots.length) return null;
  const addLocations = {
    label: t('report.addLocations'),
    onPress: () => router.push(`/sites/${site.id}`),
  };
  return (
    <Notice
      icon={Info}
      tint="amber"
      message={t('report.noLocations')}
      action={isAdmin ? addLocations : undefined}
    />
  );
}

export function PlaceField({ choice, error, onChange }: PlaceFieldProps): ReactNode {
  const { t } = useWording();
  const { sites, site, tree, recents, node, place } = choice;
  const [sheet, setSheet] = useState<'site' | 'location' | null>(null);
  const close = (): void => setSheet(null);
  const chips = useMemo(
    () =>
      tree ? recents.map((recent) => ({ recent, label: shortNameOf(recent, tree.choosable) })) : [],
    [recents, tree],
  );

  function open(wanted: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(wanted);
  }

  const choose = useCallback(
    ({ location }: TreeNode) => {
      setSheet(null);
      onChange({ siteId: location.siteId, locationId: location.id });
    },
    [onChange],
  );

  return (
    <>
      {sites && sites.length > 1 && (
        <Group>
          <Row
            icon={Building}
            title={site?.name ?? t('report.chooseSite')}
            label={site ? `${site.name}, ${t('report.chooseSite')}` : undefined}
            leadsOn
            onPress={() => open('site')}
          />
        </Group>
      )}
      <Obstacle choice={choice} />
      {chips.length > 0 && (
        <ChipGroup label={t('locations.recent')}>
          {chips.map(({ recent, label }) => (
            <Chip
              key={recent.location.id}
              icon={Clock}
              label={label}
              isChosen={recent === node}
              onPress={() => choose(recent)}
            />
          ))}
        </ChipGroup>
      )}
      {tree && tree.choosable.roots.length > 0 && (
        <Group>
          <Row
            icon={MapPin}
            tone={place ? 'blue' : undefined}
            title={node?.location.name ?? t('report.chooseLocation')}
            subtitle={node?.parent && place?.locationPath}
            label={place ? `${place.locationPath}, ${t('report.chooseLocation')}` : undefined}
            leadsOn
            onPress={() => open('location')}
          />
        </Group>
      )}
      <ErrorText>{error}</ErrorText>

      {sheet === 'site' && sites && (
        <ChoiceSheet
          title={t('cases.site')}
          choices={sites.map(({ id, name }) => ({ value: id, title: name, icon: Building }))}
          value={site?.id ?? ''}
          onChoose={(siteId) => siteId !== site?.id && onChange({ siteId, locationId: null })}
          onClose={close}
        />
      )}
      {sheet === 'location' && site && tree && (
        <LocationSheet
          siteName={site.name}
          tree={tree}
          recents={recents}
          chosenId={node?.location.id ?? null}
          onChoose={choose}
          onClose={close}
        />
      )}
    </>
  );
}
