import type { Me } from '@visitor-sign/core/accounts';
import type { Role } from '@visitor-sign/core/users';
import { createContext, useContext } from 'react';
import type { Client } from '@/api';

export interface StaffSession {
  me: Me;
  api: Client;
  token: string;
  /** `/accounts/{id}` */
  accountPath: string;
  can(least: Role): boolean;
  signOut(): void;
  /** For when the server no longer takes the token. */
  expire(): void;
}

export const SessionContext = createContext<StaffSession | null>(null);

export function useSession(): StaffSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionGate above it');
  return session;
}
