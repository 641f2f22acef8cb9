import { type ReactNode, useState } from 'react';
import { Button } from '@/ui';

interface OpenerProps {
  label: string;
  small?: boolean;
  children(close: () => void): ReactNode;
}

/** A button whose dialog starts afresh each time. */
export function Opener({ children, ...button }: OpenerProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...button} variant="secondary" icon="upload" onPress={() => setOpen(true)} />
      {open && children(() => setOpen(false))}
    </>
  );
}
