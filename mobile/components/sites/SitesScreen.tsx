import type { Site } from '@janitorial/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CardList } from '@/components/management/CardList';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { NameSheet } from '@/components/management/NameSheet';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useSiteTree } from '@/hooks/useSiteTree';
import { saveSite } from '@/services/management/sites';
import { useSites } from './useSites';

function SiteRow({ site: { id, name, archived } }: { site: Site }): ReactNode {
  const { t } = useWording();
  const count = useSiteTree(archived ? null : id).tree?.choosable.nodes.length;

  function describe(): string {
    if (archived) return t('manage.archived');
    // A blank line keeps the row's height while the tree is read.
    if (count === undefined) return '\u00A0';
    return count > 0 ? t('sites.locations', { count }) : t('sites.noLocations');
  }

  return (
    <Row
      leadsOn
      icon={archived ? Archive : Building}
      title={name}
      subtitle={describe()}
      onPress={() => router.navigate(`/sites/${id}`)}
    />
  );
}

export function SitesScreen(): ReactNode {
  const { t } = useWording();
  const { workspace } = useMembership();
  const { sites, isLoading, failure, refresh } = useSites();
  const [newId, setNewId] = useState<string | null>(null);
  const listed = [...(sites ?? [])].sort((a, b) => Number(a.archived) - Number(b.archived));
  // After a lost reply the new site may be there already.
  const version = sites?.find(({ id }) => id === newId)?.version;

  return (
    <Screen
      title={t('tabs.sites')}
      footer={
        <Button
          isMain
          label={t('sites.add')}
          icon={Plus}
          onPress={() => setNewId(workspace.newId())}
        />
      }
    >
      <CardList
        items={listed}
        keyOf={({ id }) => id}
        renderRow={(site) => <SiteRow site={site} />}
        header={<ConnectionNotice failure={failure} onRetry={refresh} />}
        empty={isLoading && <Spinner />}
      />
      {newId && (
        <NameSheet
          title={t('sites.add')}
          onSave={({ name }) => saveSite(workspace, newId, { name, version })}
          onClose={() => setNewId(null)}
        />
      )}
    </Screen>
  );
}
