import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface Choice<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: Value;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

/** One tap chooses, and closes the sheet. */
export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <FlatList
        data={choices}
        keyExtractor={(choice) => String(choice.value)}
        initialNumToRender={14}
        renderItem={({ item: { value: offered, ...row } }) => (
          <Row
            {...row}
            role="radio"
            isChosen={offered === value}
            onPress={() => {
              onClose();
              onChoose(offered);
            }}
          />
        )}
      />
    </Sheet>
  );
}
