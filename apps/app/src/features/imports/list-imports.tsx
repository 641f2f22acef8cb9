import type { ImportReport, WatchImportQuery } from '@visitor-sign/core/imports';
import { type ComponentType, useState } from 'react';
import { Button, Checkbox, Segmented } from '@/ui';
import { ImportDialog } from './import-dialog';
import { t } from './strings';

const KINDS = (['blocked', 'vip'] as const).map((value) => ({ value, label: t(value) }));

const hasRoles = ({ source }: ImportReport) => source.columns.some(({ column }) => column === 'role');

function StaffDialog({ onClose }: { onClose(): void }) {
  const [roles, setRoles] = useState(false);
  return (
    <ImportDialog
      resource="users"
      title={t('staffTitle')}
      columns={t('staffColumns')}
      options={{ roles }}
      choices={(report) =>
        (roles || hasRoles(report)) && (
          <Checkbox label={t('roles')} hint={t('rolesHint')} value={roles} onChange={setRoles} />
        )
      }
      onClose={onClose}
    />
  );
}

function WatchlistDialog({ onClose }: { onClose(): void }) {
  const [kind, setKind] = useState<WatchImportQuery['kind']>('blocked');
  return (
    <ImportDialog
      resource="watch-entries"
      title={t('watchTitle')}
      columns={t('watchColumns')}
      options={{ kind }}
      choices={() => <Segmented label={t('usualKind')} options={KINDS} value={kind} onChange={setKind} />}
      onClose={onClose}
    />
  );
}

/** Its dialog starts afresh each time. */
function ImportButton({ Opened }: { Opened: ComponentType<{ onClose(): void }> }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon="upload" label={t('open')} onPress={() => setOpen(true)} />
      {open && <Opened onClose={() => setOpen(false)} />}
    </>
  );
}

export const ImportStaff = () => <ImportButton Opened={StaffDialog} />;
export const ImportWatchlist = () => <ImportButton Opened={WatchlistDialog} />;
