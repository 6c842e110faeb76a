import { LIMITS, type Site, type SiteUpdate, type TreeNode } from '@janitorial/domain';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { CardList } from '@/components/management/CardList';
import { NameSheet } from '@/components/management/NameSheet';
import { Box } from '@/components/ui/Box';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { useMembership } from '@/contexts/MemberContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { saveSite } from '@/services/management/sites';
import type { SiteTree } from '@/services/sites/siteTrees';
import { AddManySheet } from './AddManySheet';
import { NodeRow } from './NodeRow';
import { useEditedTree } from './useEditedTree';
import { useOutline } from './useOutline';

type Editing =
  | { kind: 'site' }
  | { kind: 'many' }
  | { kind: 'node'; id: string }
  | { kind: 'newNode'; id: string; parent: TreeNode | null };

interface TreeEditorProps {
  site: Site;
  tree: SiteTree;
  notice: ReactNode;
}

export function TreeEditor({ site, tree, notice }: TreeEditorProps): ReactNode {
  const { t, describeFailure } = useWording();
  const { workspace } = useMembership();
  const showToast = useToast();
  const { whole, save } = useEditedTree(site.id, tree);
  const outline = useOutline(whole);
  const [editing, setEditing] = useState<Editing | null>(null);
  // A slow save must not close a sheet that was opened after its own.
  const close = (): void => setEditing((current) => (current === editing ? null : current));
  const count = whole.choosableCount;
  // Also set for a new node, once a reload shows that a reply was lost.
  const edited = editing && 'id' in editing ? whole.byId.get(editing.id)?.location : undefined;

  const edit = useCallback(
    ({ location }: TreeNode) => setEditing({ kind: 'node', id: location.id }),
    [],
  );
  const addInside = useCallback(
    (parent: TreeNode | null) => {
      if (parent?.location.level === LIMITS.locationLevels) {
        showToast({ icon: CircleAlert, tone: 'red', title: describeFailure('too_deep') });
      } else setEditing({ kind: 'newNode', id: workspace.newId(), parent });
    },
    [workspace, showToast, describeFailure],
  );

  const saveNode = (id: string, parentId: string | null, fields: SiteUpdate): Promise<unknown> =>
    save(id, { ...fields, siteId: site.id, parentId, version: edited?.version });

  async function addNode(id: string, parent: TreeNode | null, name: string): Promise<void> {
    await saveNode(id, parent?.location.id ?? null, { name });
    if (parent) outline.setOpen(parent, true);
    // In a long list the new row may be out of sight.
    if (!outline.isSmall)
      showToast({ icon: CircleCheck, tone: 'green', title: t('sites.added', { name }) });
  }

  const header = (
    <>
      {notice}
      <Box>
        <Heading>{site.name}</Heading>
        {count > 0 && (
          <Text size="secondary" tone="muted">
            {t('sites.locations', { count })}
          </Text>
        )}
      </Box>
      {site.archived && <Notice icon={Archive} tint="soft" message={t('sites.siteIsArchived')} />}
      {!outline.isSmall && (
        <SearchField
          label={t('locations.search')}
          value={outline.query}
          onChangeText={outline.setQuery}
        />
      )}
    </>
  );
  const footer = (
    <Box className="flex-row flex-wrap gap-2">
      <Button
        label={t('paste.title')}
        className="grow"
        onPress={() => setEditing({ kind: 'many' })}
      />
      <Button
        isMain
        label={t('sites.addLocation')}
        className="grow"
        onPress={() => addInside(null)}
      />
    </Box>
  );
  const editSite = t('manage.edit', { name: site.name });

  return (
    <Screen
      hasBack
      title={t('sites.detail')}
      actions={
        <IconButton icon={Pencil} label={editSite} onPress={() => setEditing({ kind: 'site' })} />
      }
      footer={!site.archived && footer}
    >
      <CardList
        items={outline.rows}
        keyOf={({ location }) => location.id}
        renderRow={(node) => (
          <NodeRow
            node={node}
            isMatch={outline.isSearching}
            isOpen={outline.isOpen(node)}
            onToggle={outline.setOpen}
            onAddInside={site.archived ? undefined : addInside}
            onEdit={edit}
          />
        )}
        header={header}
        empty={
          outline.isSearching ? (
            <EmptyState
              icon={SearchX}
              title={t('locations.noMatch')}
              hint={t('locations.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={MapPin}
              title={t('sites.noLocations')}
              hint={site.archived ? undefined : t('sites.noLocationsHint')}
            />
          )
        }
        footer={
          outline.hasMoreMatches && (
            <Text size="secondary" tone="muted" className="p-4 text-center">
              {t('locations.moreMatches')}
            </Text>
          )
        }
      />
      {editing?.kind === 'site' && (
        <NameSheet
          title={editSite}
          current={site}
          archiveHint={t('sites.archiveSiteHint')}
          onSave={(fields) => saveSite(workspace, site.id, { ...fields, version: site.version })}
          onClose={close}
        />
      )}
      {editing?.kind === 'node' && edited && (
        <NameSheet
          title={t('manage.edit', { name: edited.name })}
          current={edited}
          archiveHint={t('sites.archiveLocationHint')}
          onSave={(fields) => saveNode(edited.id, edited.parentId, fields)}
          onClose={close}
        />
      )}
      {editing?.kind === 'newNode' && (
        <NameSheet
          title={
            editing.parent
              ? t('sites.addInside', { name: editing.parent.location.name })
              : t('sites.addLocation')
          }
          onSave={({ name }) => addNode(editing.id, editing.parent, name)}
          onClose={close}
        />
      )}
      <AddManySheet
        isOpen={editing?.kind === 'many'}
        siteId={site.id}
        existing={whole.locations}
        onClose={close}
      />
    </Screen>
  );
}
