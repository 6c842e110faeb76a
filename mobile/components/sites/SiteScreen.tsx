import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { adminOnly } from '@/components/management/adminOnly';
import { useWhenShown } from '@/components/management/useWhenShown';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useSiteTree } from '@/hooks/useSiteTree';
import { inBackground } from '@/services/tasks';
import { TreeEditor } from './TreeEditor';
import { useSites } from './useSites';

function SiteDetail(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trees } = useMembership().workspace;
  const list = useSites();
  const site = list.sites?.find((candidate) => candidate.id === id);
  const { tree, failure: treeFailure } = useSiteTree(site?.id ?? null);
  const failure = list.failure ?? treeFailure;

  // The trees of archived sites are not kept fresh with the others.
  useWhenShown(() => (site?.archived ? trees.refresh(site.id) : undefined));

  function retry(): void {
    list.refresh();
    if (site) inBackground(trees.refresh(site.id));
  }

  const notice = <ConnectionNotice failure={failure} onRetry={retry} />;
  if (site && tree) return <TreeEditor key={id} site={site} tree={tree} notice={notice} />;
  return (
    <Screen hasBack title={t('sites.detail')}>
      <Scroller>
        {notice}
        {!failure &&
          (site || list.isLoading ? (
            <Spinner />
          ) : (
            <EmptyState icon={SearchX} title={t('sites.missing')} />
          ))}
      </Scroller>
    </Screen>
  );
}

export const SiteScreen = adminOnly(SiteDetail);
