import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Loaded, type Resources, useList } from '@/features/console';
import { ItemRow, ItemRows, OrderButtons, type Slot, useDialogSlot } from '@/features/editor';
import { Button, FieldError, Row, Select, Stack } from '@/ui';
import type { SectionProps } from '../type-form';

const ID_LISTS = { fields: 'fieldIds', agreements: 'agreementIds' } as const;

interface LinkedRecordsProps<R extends keyof typeof ID_LISTS> extends Pick<SectionProps, 'form'> {
  resource: R;
  addLabel: string;
  newLabel: string;
  describe(record: Resources[R]): { label: string; detail: string };
  editor(slot: Slot<R>): ReactNode;
}

/** The fields or agreements of a visitor type, in order: taken from the account's, or written on the spot. */
export function LinkedRecords<R extends keyof typeof ID_LISTS>(props: LinkedRecordsProps<R>) {
  const { form, resource, addLabel, newLabel, describe, editor } = props;
  const all = useList(resource);
  const name: (typeof ID_LISTS)[keyof typeof ID_LISTS] = ID_LISTS[resource];
  const { field, fieldState } = useController({ control: form.control, name });
  const ids = field.value ?? [];
  const link = (id: string) => field.onChange([...new Set([...ids, id])]);
  const { slot, open } = useDialogSlot(resource, 'visitor-type', (saved) => link(saved.id));

  const content = (records: Resources[R][]) => {
    const linked = ids.flatMap((id) => records.filter((record) => record.id === id));
    const others = records.filter((record) => !ids.includes(record.id));
    return (
      <>
        <ItemRows>
          {linked.map((record, index) => (
            <ItemRow key={record.id} {...describe(record)} onPress={() => open(record)}>
              <OrderButtons<string>
                count={linked.length}
                index={index}
                name={describe(record).label}
                onEdit={(edit) => field.onChange(edit(linked.map(({ id }) => id)))}
              />
            </ItemRow>
          ))}
        </ItemRows>
        <Row gap="sm">
          {others.length > 0 && (
            <Stack grow>
              <Select
                label={addLabel}
                placeholder={addLabel}
                hideLabel
                options={others.map((record) => ({ value: record.id, ...describe(record) }))}
                value={null}
                onChange={link}
              />
            </Stack>
          )}
          <Button variant="secondary" small icon="plus" label={newLabel} onPress={() => open(null)} />
        </Row>
      </>
    );
  };

  return (
    <>
      <Loaded query={all}>{content}</Loaded>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      {slot && editor(slot)}
    </>
  );
}
