import { textLength } from '@janitorial/domain';
import SearchGlyph from 'lucide-react-native/icons/search';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/contexts/AppearanceContext';
import { Box } from './Box';
import { Icon } from './Icon';
import { ErrorText, Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  /** Shows a counter. Longer text is never cut off, only marked. */
  limit?: number;
  ref?: Ref<TextInput>;
}

// In a browser Tailwind's own placeholder colour, which is too pale, outranks `placeholderTextColor`.
const MUTED_HINT = 'web:placeholder:text-muted web:placeholder-shown:text-muted';
const SOFT_HINT = 'web:placeholder:text-soft web:placeholder-shown:text-soft';
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const INPUT = 'min-h-12 rounded-card py-3 font-regular text-body text-ink web:outline-primary';

export function Field({ label, error, limit, className = '', ...input }: FieldProps): ReactNode {
  const palette = usePalette();
  const length = limit ? textLength(input.value) : 0;
  return (
    <Box className="gap-1.5">
      <Box className="flex-row flex-wrap items-end justify-between gap-x-2">
        <Text aria-hidden size="secondary" weight="medium" tone="soft" className="shrink">
          {label}
        </Text>
        {limit && length > 0 ? (
          <Text size="caption" tone={length > limit ? 'red' : 'muted'}>
            {length}/{limit}
          </Text>
        ) : null}
      </Box>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`${INPUT} ${MUTED_HINT} border bg-page px-3 ${error ? 'border-red' : 'border-line'} ${input.multiline ? 'max-h-40 min-h-20' : ''} ${className}`}
        {...input}
      />
      <ErrorText>{error}</ErrorText>
    </Box>
  );
}

export function SearchField({
  label,
  ...input
}: { label: string } & Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onSubmitEditing'
>): ReactNode {
  const palette = usePalette();
  return (
    <Box className="relative justify-center">
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.soft}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        className={`${INPUT} ${SOFT_HINT} bg-quiet pl-11 pr-3`}
        {...input}
      />
      <Box className="pointer-events-none absolute left-3">
        <Icon glyph={SearchGlyph} tone="soft" />
      </Box>
    </Box>
  );
}
