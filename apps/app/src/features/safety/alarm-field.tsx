import type { ReactNode } from 'react';
import { OnField, ThemeProvider, useTheme } from '@/ui';
import { palette } from '@/ui/palette';

const { danger, caution } = palette('light', {});

/** Recolours its children to stand on red, or for a drill on amber, in any scheme and whatever the brand. */
export function AlarmField({ drill, children }: { drill: boolean; children: ReactNode }) {
  const { density, compact } = useTheme();
  return (
    <ThemeProvider density={density} compact={compact} brand={{ field: drill ? caution : danger }}>
      <OnField>{children}</OnField>
    </ThemeProvider>
  );
}
