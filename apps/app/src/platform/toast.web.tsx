import * as Burnt from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ToasterProps, ToastKind } from './toast';

export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast({ title, preset: kind });
}

/** Taps pass through to whatever it covers. */
const untouchable = { pointerEvents: 'none' } as const;

/** Clear of the buttons at the foot of a page. At the top of a phone it lies on the top bar. */
const OFFSET = { bottom: 96 };
const PHONE_OFFSET = { top: 2, bottom: 76 };

export function Toaster({ edge, ...look }: ToasterProps) {
  const style = {
    ...look,
    ...untouchable,
    border: 'none',
    borderRadius: 3,
    boxShadow: 'none',
    fontSize: 14,
    gap: 10,
  };
  return (
    <BurntToaster
      position={`${edge}-center`}
      offset={OFFSET}
      mobileOffset={PHONE_OFFSET}
      style={untouchable}
      toastOptions={{ style }}
    />
  );
}
