import * as Burnt from 'burnt';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ToasterProps, ToastKind } from './toast';

/** The library marks an error with a cross, which looks like a button that closes it. */
const ALERT = {
  ios: { name: 'exclamationmark.circle', color: 'currentColor' },
  web: (
    <svg
      aria-hidden="true"
      viewBox="0 0 24 24"
      width={20}
      height={20}
      fill="none"
      stroke="currentColor"
      strokeWidth={2}
      strokeLinecap="round"
      style={{ flexShrink: 0 }}
    >
      <circle cx={12} cy={12} r={10} />
      <path d="M12 7v6M12 16.7v.3" />
    </svg>
  ),
};

export function toast(title: string, kind: ToastKind = 'done'): void {
  Burnt.toast(kind === 'error' ? { title, preset: 'custom', icon: ALERT } : { title, preset: kind });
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
