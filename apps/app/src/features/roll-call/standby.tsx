import { useState } from 'react';
import { Button, Row, ThemeProvider, useTheme } from '@/ui';
import { printList } from './print';
import { StartDialog } from './start-dialog';
import { t } from './strings';
import type { Warden } from './warden';

/** What a warden can do while there is no emergency. */
export function StandbyActions({ warden }: { warden: Warden }) {
  const [starting, setStarting] = useState(false);
  const { density } = useTheme();
  const style = density === 'visitor' && { flexGrow: 1 };
  return (
    <Row gap="sm" wrap>
      <Button
        variant="danger"
        icon="alarm"
        style={style}
        label={t('start')}
        onPress={() => setStarting(true)}
      />
      <Button
        variant="secondary"
        icon="printer"
        style={style}
        label={t('print')}
        onPress={() => printList(warden)}
      />
      {starting && (
        <ThemeProvider density={density} compact={density === 'visitor' || undefined}>
          <StartDialog warden={warden} onClose={() => setStarting(false)} />
        </ThemeProvider>
      )}
    </Row>
  );
}
