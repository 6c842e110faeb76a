import { dayOf, startOfDay } from '@janitorial/domain';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { useWording } from '@/contexts/WordingContext';
import { useStableCallback } from '@/hooks/useStableCallback';

export interface DayInputProps {
  label: string;
  day: string | null;
  /** Whether the day is shown here, and not by another chip. */
  isChosen: boolean;
  onChange(day: string): void;
}

/** The system's calendar: a dialog on Android, and in place on iOS. */
export function DayInput({ label, day, isChosen, onChange }: DayInputProps): ReactNode {
  const { language, formatDay } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  // Android's calendar jumps back to `value` whenever it is given a new handler.
  const onPicked = useStableCallback(({ type }: DateTimePickerEvent, date?: Date) => {
    setIsOpen(false);
    if (type === 'set' && date) onChange(dayOf(date));
  });
  return (
    <>
      <Chip
        opensSheet
        icon={CalendarDays}
        label={day && isChosen ? formatDay(day) : label}
        isChosen={isChosen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Box className="w-full">
          <DateTimePicker
            mode="date"
            display={Platform.OS === 'ios' ? 'inline' : 'default'}
            locale={language}
            value={startOfDay(day ?? dayOf(new Date()))}
            onChange={onPicked}
          />
        </Box>
      )}
    </>
  );
}
