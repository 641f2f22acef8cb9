import { Slot } from 'expo-router';
import { LiveProvider, useLiveStatus } from '@/features/console';
import { SessionGate } from '@/features/session';
import { StaleNotice } from './connection';
import { Frame } from './frame';

export function ConsoleLayout() {
  return (
    <SessionGate>
      <LiveProvider>
        <Shell />
      </LiveProvider>
    </SessionGate>
  );
}

function Shell() {
  return (
    <Frame counts={{}}>
      {useLiveStatus() === 'stale' && <StaleNotice />}
      <Slot />
    </Frame>
  );
}
