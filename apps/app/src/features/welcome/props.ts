import type { Branding } from '@visitor-sign/core/branding';
import type { ExpressButton, VisitorType } from '@visitor-sign/core/visitor-types';
import type { ReactNode } from 'react';
import type { Language } from '@/i18n';

export type WelcomeAction =
  | { kind: 'signIn'; typeId?: string }
  | { kind: 'express'; buttonId: string }
  | { kind: 'voice' | 'invitation' | 'signOut' | 'employee' | 'namedExpress' | 'privacy' | 'staff' };

export interface WelcomeProps {
  accountName: string;
  /** The building and the entry point. */
  place: string;
  branding: Branding;
  logoUri?: string | null;
  backgroundUri?: string | null;
  types: Pick<VisitorType, 'id' | 'name' | 'translations'>[];
  /** Those that are on offer now. */
  expressButtons?: Pick<ExpressButton, 'id' | 'label' | 'translations'>[];
  hasVoice?: boolean;
  hasPrivacyNotice?: boolean;
  onAction?(action: WelcomeAction): void;
  onLanguage?(language: Language): void;
  /** Stands in the top corner. */
  status?: ReactNode;
  /** Stands beside the ways in, or under them on a narrow or upright screen. */
  phoneCode?: ReactNode;
}
