import type { ExpressButton, VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import { Loaded, line, useList } from '@/features/console';
import { AddButton, ItemRow, ItemRows, Section, useDialogSlot } from '@/features/editor';
import { useStrings } from '@/i18n';
import { ExpressButtonEditor } from '../express-button-editor';
import { strings } from '../strings';

export function ExpressButtonsSection({ type }: { type: VisitorTypeRecord }) {
  const t = useStrings(strings);
  const buttons = useList('express-buttons', { buildingId: type.buildingId });
  const { slot, open } = useDialogSlot('express-buttons', type.id);
  const row = (button: ExpressButton) => {
    const count = button.notifyUserIds.length;
    const detail = [
      count > 0 ? t('tellsPeople', { count }) : t('tellsReception'),
      button.countsAsOnSite && t('countsAsOnSite'),
    ];
    return (
      <ItemRow key={button.id} label={button.label} detail={line(...detail)} onPress={() => open(button)} />
    );
  };
  return (
    <Section title={t('express')} hint={t('expressHint')}>
      <Loaded query={buttons}>
        {(all) => <ItemRows>{all.filter((button) => button.visitorTypeId === type.id).map(row)}</ItemRows>}
      </Loaded>
      <AddButton label={t('addExpress')} onPress={() => open(null)} />
      {slot && <ExpressButtonEditor slot={slot} visitorTypeId={type.id} />}
    </Section>
  );
}
