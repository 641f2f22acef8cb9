import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { renderUi } from '@/testing';
import { Button, Select, TextField, useConfirm } from '.';
import { FormCheckboxGroup, FormNumberField, FormSwitch, FormTextField } from './form';
import { Table } from './table';

const press = (role: string, name: string | RegExp) => userEvent.press(screen.getByRole(role, { name }));

test('a busy or disabled button ignores presses', async () => {
  const onPress = jest.fn();
  await renderUi(
    <>
      <Button label="Busy" busy onPress={onPress} />
      <Button label="Off" disabled onPress={onPress} />
    </>,
  );
  await press('button', 'Busy');
  await press('button', 'Off');
  expect(onPress).not.toHaveBeenCalled();
});

test('a form shows an error by its field, keeps what was typed and gives typed values', async () => {
  const schema = z.object({
    email: z.email('Check the address'),
    hours: z.number(),
    days: z.array(z.string()),
    badge: z.boolean(),
  });
  const onSave = jest.fn();
  function Form() {
    const defaultValues = { email: '', hours: null, days: [], badge: false };
    const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
    return (
      <>
        <FormTextField control={control} name="email" label="E-mail" />
        <FormNumberField control={control} name="hours" label="Hours" />
        <FormCheckboxGroup
          control={control}
          name="days"
          label="Days"
          options={[{ value: 'mon', label: 'Monday' }]}
        />
        <FormSwitch control={control} name="badge" label="Badge" />
        <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
      </>
    );
  }
  await renderUi(<Form />);
  await userEvent.type(screen.getByLabelText('E-mail'), 'ana@');
  await userEvent.type(screen.getByLabelText('Hours'), '1,5');
  await press('checkbox', 'Monday');
  await press('switch', 'Badge');
  await press('button', 'Save');
  expect(await screen.findByText('Check the address')).toBeOnTheScreen();
  await userEvent.type(screen.getByLabelText('E-mail'), 'example.com');
  await press('button', 'Save');
  expect(onSave.mock.calls).toEqual([[{ email: 'ana@example.com', hours: 1.5, days: ['mon'], badge: true }]]);
});

test('a field on a shared tablet offers no autofill, and counts in the language shown', async () => {
  const field = (
    <TextField
      label="Name"
      kind="name"
      autofill={false}
      counter
      maxLength={20}
      value="Ana"
      onChange={() => {}}
    />
  );
  await renderUi(field, { language: 'de' });
  expect(screen.getByLabelText('Name').props).toMatchObject({
    autoComplete: 'off',
    importantForAutofill: 'no',
  });
  expect(screen.getByText('3 von 20')).toBeOnTheScreen();
});

test('a long list is searched without accents or case', async () => {
  const labels = [...Array.from({ length: 300 }, (_, index) => `City ${index}`), 'São Paulo'];
  const onChange = jest.fn();
  await renderUi(
    <Select
      label="City"
      options={labels.map((label) => ({ value: label, label }))}
      value={null}
      onChange={onChange}
    />,
  );
  await press('combobox', 'City');
  await userEvent.type(screen.getByLabelText('Search'), 'PAULO sao', { skipBlur: true });
  await press('option', 'São Paulo');
  expect(onChange.mock.calls).toEqual([['São Paulo']]);
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a question gives the answer that was pressed', async () => {
  const answers: boolean[] = [];
  function Asker() {
    const confirm = useConfirm();
    return (
      <Button
        label="Ask"
        onPress={async () => answers.push(await confirm({ title: 'Sure?', confirmLabel: 'Revoke' }))}
      />
    );
  }
  await renderUi(<Asker />);
  for (const answer of ['Cancel', 'Revoke']) {
    await press('button', 'Ask');
    await press('button', answer);
  }
  expect(answers).toEqual([false, true]);
});

test('a table sorts both ways with empty values last, and draws few of many rows', async () => {
  const rows = [null, ...Array.from({ length: 5000 }, (_, index) => `Room ${index + 1}`)].map((name) => ({
    name,
  }));
  const columns = [
    { key: 'name', title: 'Name', render: (row) => row.name ?? 'Room unknown', sortValue: (row) => row.name },
  ];
  await renderUi(<Table label="Rooms" columns={columns} rows={rows} rowKey={(row) => String(row.name)} />);
  const shown = () => screen.getAllByText(/^Room /).map((text) => text.props.children);
  await press('button', 'Name');
  expect(shown().slice(0, 2)).toEqual(['Room 1', 'Room 2']);
  await press('button', 'Name');
  expect(shown()[0]).toBe('Room 5000');
  expect(shown().length).toBeLessThan(100);
});
