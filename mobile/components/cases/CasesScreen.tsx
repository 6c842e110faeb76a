import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, type ListRenderItem } from 'react-native';
import { Box } from '@/components/ui/Box';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { UnsentCount } from '@/components/unsent/UnsentCount';
import { useAccount } from '@/contexts/AccountContext';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useCaseList } from '@/hooks/useCaseList';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import type { CaseView } from '@/services/outbox/replay';
import { CaseCard } from './CaseCard';
import { FilterChips, caseFilterOf, type ChosenFilters } from './FilterChips';
import { OfflineBanner } from './OfflineBanner';

const keyOf = ({ summary }: CaseView): string => summary.id;

export function CasesScreen(): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const now = useNow();
  const [chosen, setChosen] = useState<ChosenFilters>({});
  const { rows, isLoading, hasMore, failure, loadMore } = useCaseList(caseFilterOf(chosen));
  const wasEverLoaded = useMemberState((state) => state.directory.refreshedAt !== null);
  const pull = useTask();
  const refresh = (): void => void pull.run(account.refresh);
  const renderCard = useCallback<ListRenderItem<CaseView>>(
    ({ item }) => <CaseCard view={item} now={now} />,
    [now],
  );
  const isFiltered = Object.values(chosen).some(Boolean);

  function renderEmpty(): ReactElement | null {
    if (isLoading && (isFiltered || !wasEverLoaded)) return <Spinner />;
    if (isFiltered) {
      const action = {
        label: t('cases.clearFilters'),
        look: 'quiet',
        onPress: () => setChosen({}),
      } as const;
      return (
        <EmptyState
          icon={SearchX}
          title={t('cases.noMatch')}
          hint={t('cases.noMatchHint')}
          action={action}
        />
      );
    }
    // Its New Case button is the one at the bottom of the screen.
    return failure && !wasEverLoaded ? null : (
      <EmptyState icon={ClipboardList} title={t('cases.empty')} hint={t('cases.emptyHint')} />
    );
  }

  return (
    <Screen
      title={t('tabs.cases')}
      actions={
        <>
          <UnsentCount />
          {/* A browser has no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              label={t('cases.refresh')}
              icon={RefreshCw}
              isBusy={pull.isBusy}
              onPress={refresh}
            />
          )}
        </>
      }
      footer={
        <Box className="flex-row gap-3">
          <Button
            isMain
            label={t('cases.newCase')}
            icon={Plus}
            className="flex-1"
            onPress={() => router.navigate('/report')}
          />
          <IconButton
            isMain
            look="filled"
            label={t('cases.withPhoto')}
            icon={Camera}
            onPress={() => router.navigate('/report?camera=1')}
          />
        </Box>
      }
    >
      <Box className="px-5">
        <OfflineBanner failure={failure} />
      </Box>
      <FilterChips chosen={chosen} onChange={setChosen} />
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderCard}
        initialNumToRender={5}
        windowSize={7}
        refreshing={pull.isBusy}
        onRefresh={refresh}
        onEndReached={loadMore}
        contentContainerClassName="grow gap-3 px-5 pb-4 pt-2"
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={hasMore && !failure ? <Spinner /> : null}
      />
    </Screen>
  );
}
