import * as Burnt from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ToasterProps, ToastKind } from './toast';

export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast({ title, preset: kind });
}

/** A toast lies where a screen has its main button, so taps pass through it. */
const untouchable = { pointerEvents: 'none' } as const;

export function Toaster(look: ToasterProps) {
  const style = { ...look, ...untouchable, border: 'none', borderRadius: 3, boxShadow: 'none', fontSize: 14 };
  return <BurntToaster position="bottom-center" style={untouchable} toastOptions={{ style }} />;
}
