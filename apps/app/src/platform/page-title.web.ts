import { useEffect } from 'react';

const parts: Record<'alert' | 'page' | 'app', string | null> = { alert: null, page: null, app: null };

function show(part: 'alert' | 'page', text: string | null): void {
  parts.app ??= document.title;
  parts[part] = text;
  document.title = [parts.alert, parts.page, parts.app].filter(Boolean).join(' · ');
}

function usePart(part: 'alert' | 'page', text: string | null): void {
  useEffect(() => {
    show(part, text);
    return () => show(part, null);
  }, [part, text]);
}

export function usePageTitle(title: string): void {
  usePart('page', title);
}

export function usePageAlert(alert: string | null): void {
  usePart('alert', alert);
}
