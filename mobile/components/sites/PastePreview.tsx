import type { ReactNode } from 'react';
import { Labelled } from '@/components/management/Labelled';
import { Box } from '@/components/ui/Box';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import type { Preview } from '@/services/management/pastePreview';
import { INDENT } from './NodeRow';

const PROBLEMS_SHOWN = 10;

function More({ count }: { count: number }): ReactNode {
  const { t } = useWording();
  if (count <= 0) return null;
  return (
    <Text size="secondary" tone="muted">
      {t('paste.more', { count })}
    </Text>
  );
}

export function BadRows({ problems }: Extract<Preview, { verdict: 'bad_rows' }>): ReactNode {
  const { t } = useWording();
  return (
    <Box className="gap-1">
      {problems.slice(0, PROBLEMS_SHOWN).map(({ row, cause }) => (
        <Text key={row} size="secondary" tone="red">
          {t(`paste.${cause}`, { row })}
        </Text>
      ))}
      <More count={problems.length - PROBLEMS_SHOWN} />
    </Box>
  );
}

export function NewNodes({ lines, count }: Extract<Preview, { verdict: 'ready' }>): ReactNode {
  const { t } = useWording();
  if (count === 0) return null;
  return (
    <Labelled label={t('paste.preview')}>
      <Box className="gap-1 rounded-card border border-line bg-page p-3">
        {lines.map(({ id, name, level, isNew }) => (
          <Text
            key={id}
            size="secondary"
            weight={level === 1 ? 'semibold' : 'regular'}
            tone={isNew ? 'ink' : 'muted'}
            style={{ marginLeft: (level - 1) * INDENT }}
          >
            {isNew ? name : `${name} · ${t('paste.exists')}`}
          </Text>
        ))}
        <More count={count - lines.filter(({ isNew }) => isNew).length} />
      </Box>
    </Labelled>
  );
}
