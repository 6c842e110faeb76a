import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Box } from './Box';
import { Heading, Text } from './Text';

interface CardProps {
  title?: string;
  children: ReactNode;
  ref?: Ref<View>;
}

export function Card({ title, children, ref }: CardProps): ReactNode {
  return (
    <Box ref={ref} className="gap-3 rounded-card border border-line bg-card p-4">
      {title && (
        <Heading size="body" weight="semibold">
          {title}
        </Heading>
      )}
      {children}
    </Box>
  );
}

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      weight="semibold"
      tone="muted"
      className="uppercase tracking-wide"
    >
      {children}
    </Text>
  );
}

/** Rows in one card, under small grey capitals. */
export function Group({ title, children }: Omit<CardProps, 'ref'>): ReactNode {
  return (
    <Box className="gap-2">
      {title && <GroupTitle>{title}</GroupTitle>}
      <Box className="overflow-hidden rounded-group border border-line bg-card">
        <Box className="-mb-[1px]">{children}</Box>
      </Box>
    </Box>
  );
}
