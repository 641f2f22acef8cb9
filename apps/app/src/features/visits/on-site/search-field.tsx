import { useEffect, useRef, useState } from 'react';
import { TextField } from '@/ui';

const TYPING_PAUSE_MS = 120;

type SearchProps = { label: string; hint: string; value: string; onChange(text: string): void };

/** Holds its own text, since the address follows a moment later and would move the cursor. */
export function SearchField({ label, hint, value, onChange }: SearchProps) {
  const [text, setText] = useState(value);
  const sent = useRef(value);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (value !== sent.current) setText(value);
    sent.current = value;
  }, [value]);
  useEffect(() => () => clearTimeout(timer.current), []);

  function type(next: string) {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      sent.current = next;
      onChange(next);
    }, TYPING_PAUSE_MS);
  }
  return <TextField kind="search" hideLabel label={label} placeholder={hint} value={text} onChange={type} />;
}
