import type { Location } from '@janitorial/domain';
import { HEADING_ROWS, SEPARATORS, type Separator } from '@janitorial/domain/paste';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useMemo, useState, type ReactNode } from 'react';
import { Labelled } from '@/components/management/Labelled';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Scroller } from '@/components/ui/Scroller';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/contexts/MemberContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { previewOf, readPaste } from '@/services/management/pastePreview';
import { importLocations } from '@/services/management/sites';
import { BadRows, NewNodes } from './PastePreview';

// A text box with more than this in it makes every keystroke slow.
const LONGEST_EDITED = 60_000;
const LONGEST_QUOTED = 200;

interface Input {
  text: string;
  /** Null leaves it to detection. */
  separator: Separator | null;
  skipCount: number | null;
}

const NO_INPUT: Input = { text: '', separator: null, skipCount: null };

interface AddManyProps {
  siteId: string;
  existing: Location[];
  onClose(): void;
}

function PasteForm({
  siteId,
  existing,
  input,
  onChange,
  onClose,
}: AddManyProps & { input: Input; onChange(input: Input): void }): ReactNode {
  const { t, describeFailure } = useWording();
  const { workspace } = useMembership();
  const showToast = useToast();
  const task = useTask();
  // The tree reloads before the sheet closes, and the preview must not flash "nothing new".
  const [treeAtSubmit, setTreeAtSubmit] = useState(existing);
  const known = task.isBusy ? treeAtSubmit : existing;

  const { text, separator } = input;
  const paste = useMemo(() => readPaste(text, separator), [text, separator]);
  const rows = paste?.rows;
  const skipCount = Math.min(input.skipCount ?? paste?.headingCount ?? 0, rows?.length ?? 0);
  const preview = useMemo(
    () => (rows?.length ? previewOf(rows.slice(skipCount), known) : null),
    [rows, skipCount, known],
  );
  const count = preview?.verdict === 'ready' ? preview.count : 0;

  function describeObstacle(): string | null {
    if (!paste) return t('paste.tooLarge');
    if (preview?.verdict === 'too_many') return describeFailure('too_many_locations');
    if (preview?.verdict === 'bad_rows')
      return t('paste.badRows', { count: preview.problems.length });
    return null;
  }
  const obstacle = describeObstacle();

  function submit(): void {
    if (preview?.verdict !== 'ready') return;
    setTreeAtSubmit(known);
    void task.run(async () => {
      await importLocations(workspace, siteId, preview.paths);
      showToast({ icon: CircleCheck, tone: 'green', title: t('paste.added', { count }) });
      onChange(NO_INPUT);
      onClose();
    });
  }

  const footer = (
    <>
      {obstacle && <Notice icon={CircleAlert} tint="red" message={obstacle} />}
      {preview && !obstacle && count === 0 && (
        <Notice icon={CircleCheck} tint="soft" message={t('paste.nothingNew')} />
      )}
      <FailureNotice failure={count > 0 ? task.failure : null} />
      <Button
        isMain
        label={count > 0 ? t('paste.add', { count }) : t('manage.add')}
        isDisabled={count === 0}
        isBusy={task.isBusy}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet isTall title={t('paste.title')} onClose={onClose} footer={footer}>
      <Scroller>
        {text.length > LONGEST_EDITED ? (
          <Notice
            icon={ClipboardPaste}
            tint="blue"
            message={t('paste.pasted')}
            action={{ label: t('paste.clear'), onPress: () => onChange(NO_INPUT) }}
          />
        ) : (
          <Field
            multiline
            label={t('paste.rows')}
            placeholder={t('paste.example')}
            value={text}
            onChangeText={(typed) => onChange(typed ? { ...input, text: typed } : NO_INPUT)}
            autoCapitalize="none"
            autoCorrect={false}
            className="h-32"
          />
        )}
        {preview?.verdict === 'bad_rows' && <BadRows {...preview} />}
        {paste && preview ? (
          <>
            <Labelled label={t('paste.separator')}>
              <ChipGroup label={t('paste.separator')}>
                {SEPARATORS.map((offered) => (
                  <Chip
                    key={offered}
                    label={t(`paste.${offered}`)}
                    isChosen={offered === paste.separator}
                    onPress={() => onChange({ ...input, separator: offered })}
                  />
                ))}
              </ChipGroup>
            </Labelled>
            <Labelled label={t('paste.skip')}>
              <ChipGroup label={t('paste.skip')}>
                {Array.from({ length: Math.min(HEADING_ROWS, paste.rows.length) + 1 }, (_, top) => (
                  <Chip
                    key={top}
                    label={String(top)}
                    isChosen={top === skipCount}
                    onPress={() => onChange({ ...input, skipCount: top })}
                  />
                ))}
              </ChipGroup>
              {paste.rows.slice(0, skipCount).map(({ number, cells }) => (
                <Text key={number} size="secondary" tone="muted">
                  {t('paste.leftOut', { text: cells.join(', ').slice(0, LONGEST_QUOTED) })}
                </Text>
              ))}
            </Labelled>
            {preview.verdict === 'ready' && <NewNodes {...preview} />}
          </>
        ) : (
          <Text size="secondary" tone="muted">
            {t('paste.hint')}
          </Text>
        )}
      </Scroller>
    </Sheet>
  );
}

/** What was pasted outlives the sheet, so a stray tap beside it loses nothing. */
export function AddManySheet({ isOpen, ...props }: AddManyProps & { isOpen: boolean }): ReactNode {
  const [input, setInput] = useState(NO_INPUT);
  return isOpen && <PasteForm {...props} input={input} onChange={setInput} />;
}
