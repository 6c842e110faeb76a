import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Toast, type ToastContent } from '@/components/ui/Toast';

const SHOWN_MS = 6000;

/** Null takes the toast away. */
type ShowToast = (toast: ToastContent | null) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const close = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(close, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, close]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onClose={close} />}
    </ToastContext>
  );
}
