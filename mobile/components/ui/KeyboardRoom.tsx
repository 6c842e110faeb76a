import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Fills its parent down to the keyboard. Android draws edge to edge, and makes no room by itself. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
