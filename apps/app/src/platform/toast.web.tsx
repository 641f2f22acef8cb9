import * as Burnt from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ToasterProps, ToastKind } from './toast';

export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast({ title, preset: kind });
}

/** At the top, clear of a visitor's main button. Taps pass through to whatever it covers there. */
const untouchable = { pointerEvents: 'none' } as const;

export function Toaster(look: ToasterProps) {
  const style = { ...look, ...untouchable, border: 'none', borderRadius: 3, boxShadow: 'none', fontSize: 14 };
  return <BurntToaster position="top-center" style={untouchable} toastOptions={{ style }} />;
}
