import type { ReactNode } from 'react';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { Scroller } from './Scroller';
import { Sheet } from './Sheet';
import type { FailureCode } from '@/services/api/failure';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { submit(): void; isBusy: boolean; failure: FailureCode | null };
  onClose(): void;
  children: ReactNode;
}

/** A sheet of fields with one main button. */
export function FormSheet({
  title,
  submitLabel,
  form,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button isMain label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
        </>
      }
    >
      <Scroller>{children}</Scroller>
    </Sheet>
  );
}
