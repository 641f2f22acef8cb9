import type { ComponentType, ReactNode } from 'react';
import type { StatusTagProps } from '@/ui';

export interface PaneProps {
  /** The section's title, with the way back where the pane covers the list. */
  header: ReactNode;
  onClose(): void;
}

/** One row of the Integrations screen, and the pane that it opens. */
export interface IntegrationSection {
  id: string;
  title: string;
  /** Shown to an admin of only some buildings too. */
  perBuilding?: true;
  /** Its state in a word or two. Null while that is loading. */
  useSummary(): StatusTagProps | null;
  Pane: ComponentType<PaneProps>;
}
