import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { FailureCode } from '@/services/api/failure';
import { Box } from './Box';
import { Button, type ButtonProps } from './Button';
import { FailureNotice } from './Notice';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface ConfirmationProps {
  title: string;
  body: string;
  choices: ButtonProps[];
  /** The label of the button that changes nothing. */
  dismissLabel: string;
  onDismiss(): void;
  failure?: FailureCode | null;
}

export function Confirmation({
  title,
  body,
  choices,
  dismissLabel,
  onDismiss,
  failure = null,
}: ConfirmationProps): ReactNode {
  return (
    <Overlay label={title} onClose={onDismiss} className="items-center justify-center px-5 py-12">
      <Box className="w-full max-w-dialog shrink rounded-sheet bg-card">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <Heading className="text-center">{title}</Heading>
          <Text tone="muted" className="mb-2 text-center">
            {body}
          </Text>
          <FailureNotice failure={failure} />
          {choices.map((choice) => (
            <Button key={choice.label} {...choice} />
          ))}
          <Button label={dismissLabel} onPress={onDismiss} />
        </ScrollView>
      </Box>
    </Overlay>
  );
}
