import * as Burnt from 'burnt';
import type { ReactNode } from 'react';

export type ToastKind = 'done' | 'error';
export type ToasterProps = {
  edge: 'top' | 'bottom';
  background: string;
  color: string;
  fontFamily: string | undefined;
};

/** A title only, since Android shows nothing more. */
export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast({ title, preset: kind });
}

/** The system draws toasts on a device. */
export function Toaster(_props: ToasterProps): ReactNode {
  return null;
}
