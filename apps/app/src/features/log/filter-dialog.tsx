import { HostPicker } from '@/features/sign-in';
import { useHostSearch } from '@/features/visits';
import { useStrings } from '@/i18n';
import { Button, Dialog, Row, Select, Stack } from '@/ui';
import { ANY } from './controls';
import { strings } from './strings';
import type { Choices } from './use-choices';
import { FILTERS, type LogView } from './use-log-view';

type Props = { view: LogView; choices: Choices; onClose(): void };

/** Each choice takes effect at once, behind the dialog. */
export function FilterDialog({ view, choices, onClose }: Props) {
  const t = useStrings(strings);
  const searchHosts = useHostSearch('');

  function select(name: keyof Choices['options']) {
    const [listed, chosen] = [choices.options[name], choices.chosen(name)];
    return (
      <Stack grow>
        <Select
          label={t(name)}
          value={chosen?.value ?? ANY}
          options={[
            { value: ANY, label: t('any') },
            ...(chosen && !listed.includes(chosen) ? [chosen] : []),
            ...listed,
          ]}
          onChange={(value) => view.setParams({ [name]: value === ANY ? null : value })}
        />
      </Stack>
    );
  }

  const actions = (
    <>
      <Button variant="quiet" label={t('clearFilters')} onPress={() => view.clear(FILTERS)} />
      <Button label={t('done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog open title={t('filters')} onClose={onClose} actions={actions}>
      <HostPicker
        label={t('hostUserId')}
        value={choices.host}
        search={searchHosts}
        onChange={(host) => view.setParams({ hostUserId: host?.id ?? null })}
      />
      <Row gap="md">
        {select('visitorTypeId')}
        {select('entryPointId')}
      </Row>
      <Row gap="md">
        {select('status')}
        {select('flagged')}
      </Row>
      <Row gap="md">
        {select('channel')}
        {select('kind')}
      </Row>
      {view.period && <Row>{select('hour')}</Row>}
    </Dialog>
  );
}
