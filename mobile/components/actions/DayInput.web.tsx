import { daySchema } from '@janitorial/domain/schemas';
import { useState, type ReactNode } from 'react';
import type { DayInputProps } from './DayInput';

export function DayInput({ label, day, isChosen, onChange }: DayInputProps): ReactNode {
  // A half-typed date reads as empty, and must not be replaced while it is typed.
  const [isHalfTyped, setIsHalfTyped] = useState(false);
  return (
    <input
      type="date"
      aria-label={label}
      value={isHalfTyped ? '' : (day ?? '')}
      max="9999-12-31"
      onBlur={() => setIsHalfTyped(false)}
      onChange={({ target: { value } }) => {
        const isWhole = daySchema.safeParse(value).success;
        setIsHalfTyped(!isWhole);
        if (isWhole) onChange(value);
      }}
      className={`my-1 min-h-10 max-w-full rounded-sheet border px-3 font-medium text-secondary ${isChosen ? 'border-primary bg-blue-tint text-blue' : 'border-line bg-quiet text-soft'}`}
    />
  );
}
