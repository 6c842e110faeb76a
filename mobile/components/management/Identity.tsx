import type { Member } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Heading, Text } from '@/components/ui/Text';

function Avatar({ name }: { name: string }): ReactNode {
  const initials = name
    .split(/[\s._-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => Array.from(word)[0]?.toUpperCase());
  return (
    <Box aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-blue-tint">
      <Text
        size="section"
        tone="blue"
        maxFontSizeMultiplier={1}
        className="web:text-[18px] web:leading-[24px]"
      >
        {initials}
      </Text>
    </Box>
  );
}

/** Who a screen is about. */
export function Identity({
  member,
  children,
}: {
  member: Member;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Box className="flex-row items-center gap-3">
        <Avatar name={member.displayName} />
        <Box className="flex-1 gap-0.5">
          <Heading>{member.displayName}</Heading>
          <Text size="secondary" tone="muted">
            {member.email}
          </Text>
          {children}
        </Box>
      </Box>
    </Card>
  );
}
