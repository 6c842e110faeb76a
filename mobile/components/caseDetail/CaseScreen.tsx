import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/actions/ActionBar';
import { Card } from '@/components/ui/Card';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { Screen, goBack } from '@/components/ui/Screen';
import { Scroller, type ScrollerHandle } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useCase, type OpenCase } from '@/hooks/useCase';
import { useNow } from '@/hooks/useNow';
import { needsAttention } from '@/services/outbox/items';
import { CommentBox } from './CommentBox';
import { Overview } from './Overview';
import { Timeline } from './Timeline';
import { UploadNotice } from './UploadNotice';

// Buttons wait this long for the server's word, so that they seldom start out of date.
const PATIENCE_MS = 700;

function Absent({ fetch, reload }: OpenCase): ReactNode {
  const { t, describeFailure } = useWording();
  if (fetch === 'pending') return <Spinner />;
  if (fetch === 'done' || fetch === 'not_found' || fetch === 'invalid_input') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('detail.missing')}
        hint={describeFailure('not_found')}
        action={{ label: t('common.goToCases'), onPress: goBack }}
      />
    );
  }
  return (
    <EmptyState
      icon={WifiOff}
      title={describeFailure(fetch)}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  );
}

function CaseBody({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const openCase = useCase(id);
  const { view, fetch } = openCase;
  const scroller = useRef<ScrollerHandle>(null);
  const [hasWaited, setHasWaited] = useState(false);
  // The top of the case is drawn first, and the rest right after it.
  const isTopDrawn = useDeferredValue(true, false);

  useEffect(() => {
    if (fetch !== 'pending') return;
    const timer = setTimeout(() => setHasWaited(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [fetch]);

  const stuckCount = view?.items.filter(needsAttention).length ?? 0;
  useEffect(() => {
    if (stuckCount > 0) scroller.current?.toTop();
  }, [stuckCount]);

  if (!view) return <Absent {...openCase} />;
  return (
    <>
      <Scroller ref={scroller} className="flex-1">
        <UploadNotice view={view} />
        <Overview view={view} now={now} />
        {isTopDrawn && (
          <Card title={t('detail.timeline')}>
            {!view.isWhole &&
              (fetch === 'pending' ? (
                <Spinner />
              ) : (
                <Text size="secondary" tone="muted">
                  {t('detail.notLoaded')}
                </Text>
              ))}
            <Timeline events={view.events} now={now} />
            <CommentBox view={view} />
          </Card>
        )}
      </Scroller>
      {isTopDrawn && (fetch !== 'pending' || hasWaited) && <ActionBar view={view} now={now} />}
    </>
  );
}

export function CaseScreen(): ReactNode {
  const { t } = useWording();
  const id = useLocalSearchParams<{ id: string }>().id.toLowerCase();
  return (
    <Screen hasBack title={t('detail.title')}>
      <CaseBody key={id} id={id} />
    </Screen>
  );
}
