import type { ReactNode } from 'react';
import { BareText, type BareTextProps } from './BareText';

const SIZES = {
  title: 'text-title',
  section: 'text-section',
  body: 'text-body',
  secondary: 'text-secondary',
  caption: 'text-caption',
};
const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  soft: 'text-soft',
  white: 'text-white',
  violet: 'text-violet',
  indigo: 'text-indigo',
  blue: 'text-blue',
  amber: 'text-amber',
  green: 'text-green',
  red: 'text-red',
};

export type TextTone = keyof typeof TONES;

export interface TextProps extends BareTextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: TextTone;
}

const USUAL_WEIGHT: Partial<Record<keyof typeof SIZES, keyof typeof WEIGHTS>> = {
  title: 'bold',
  section: 'semibold',
};

export function Text({
  size = 'body',
  weight,
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  const font = WEIGHTS[weight ?? USUAL_WEIGHT[size] ?? 'regular'];
  return (
    <BareText
      maxFontSizeMultiplier={2}
      className={`${SIZES[size]} ${font} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

/** A heading below the screen's title. */
export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" aria-level={2} size="section" {...props} />;
}

export function ErrorText({ children }: { children: string | null | undefined }): ReactNode {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="assertive" size="secondary" tone="red">
      {children}
    </Text>
  );
}
