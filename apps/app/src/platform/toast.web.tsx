import * as Burnt from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ToasterProps, ToastKind } from './toast';

export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast({ title, preset: kind });
}

export function Toaster(look: ToasterProps) {
  const style = { ...look, border: 'none', borderRadius: 3, boxShadow: 'none', fontSize: 14 };
  return <BurntToaster position="bottom-center" toastOptions={{ style }} />;
}
