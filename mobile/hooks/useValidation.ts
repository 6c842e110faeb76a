import { useState } from 'react';
import type { ZodType } from 'zod';
import { useWording } from '@/contexts/WordingContext';

export interface Validation<Output> {
  /** By field name. Empty until the first `check`; after it they follow the typing. */
  errors: Partial<Record<string, string>>;
  /** The clean values, or null if there is a mistake to show. */
  check(): Output | null;
  reset(): void;
}

/** Checks a form with the schema that the server checks it with. */
export function useValidation<Output>(
  schema: ZodType<Output>,
  values: unknown,
): Validation<Output> {
  const { describeIssue } = useWording();
  const [isShown, setIsShown] = useState(false);
  const issues = isShown ? (schema.safeParse(values).error?.issues ?? []) : [];

  return {
    errors: Object.fromEntries(
      issues.map((issue) => [String(issue.path[0]), describeIssue(issue)]),
    ),
    check() {
      const { data } = schema.safeParse(values);
      setIsShown(data === undefined);
      return data ?? null;
    },
    reset: () => setIsShown(false),
  };
}
