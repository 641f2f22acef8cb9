import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Fills its parent, less the part that the on-screen keyboard covers. */
export function KeyboardFrame({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
