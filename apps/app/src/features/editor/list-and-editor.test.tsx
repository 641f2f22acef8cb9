import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fieldInput } from '@visitor-sign/core/fields';
import { HttpResponse, http } from 'msw';
import { createClient } from '@/api';
import { SessionContext } from '@/features/session/session-context';
import { renderUi, SERVER, server } from '@/testing';
import { FormTextField } from '@/ui/form';
import { ListAndEditor, RecordEditor, type Slot, useRecordForm } from '.';

jest.mock('expo-router', () => {
  const url = require('zustand').create(() => ({}));
  return { useLocalSearchParams: url, router: { setParams: url.setState } };
});
const url = jest.requireMock('expo-router').useLocalSearchParams;

const PATH = `${SERVER}/accounts/acc/fields`;
const record = (id: string, label: string) => ({ id, ...fieldInput.parse({ label }) });
let records: ReturnType<typeof record>[];
let patches: unknown[];
let client: QueryClient;
let session: any;
let sessions = 0;

function Editor({ slot }: { slot: Slot<'fields'> }) {
  const editor = useRecordForm(slot, {
    schema: fieldInput,
    blank: { label: '' },
    valuesOf: (field) => field,
    nameOf: (field) => field.label,
  });
  return (
    <RecordEditor editor={editor} newTitle="New field" removal={{ message: 'It goes.' }}>
      <FormTextField control={editor.form.control} name="label" label="Question" />
    </RecordEditor>
  );
}

const show = () =>
  renderUi(
    <QueryClientProvider client={client}>
      <SessionContext value={session}>
        <ListAndEditor
          resource="fields"
          icon="list"
          words={(key) => key}
          columns={[{ key: 'label', title: 'Label', text: (field) => field.label }]}
          editor={(slot) => <Editor slot={slot} />}
        />
      </SessionContext>
    </QueryClientProvider>,
  );

const press = async (name: string) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
const question = () => screen.getByLabelText('Question');

async function editCar() {
  const view = await show();
  await press('Car');
  await userEvent.type(question(), ' plate');
  return view;
}

beforeEach(() => {
  records = [record('a', 'Car'), record('b', 'Büro')];
  patches = [];
  url.setState({}, true);
  const forgetful = { retry: false, gcTime: Number.POSITIVE_INFINITY };
  client = new QueryClient({ defaultOptions: { queries: forgetful, mutations: forgetful } });
  session = { me: { user: { id: `user${sessions++}` } }, api: createClient(), accountPath: '/accounts/acc' };
  server.use(
    http.get(PATH, () => HttpResponse.json({ items: records, next: null })),
    http.get(`${PATH}/:id`, () => HttpResponse.json({ code: 'not_found', message: 'Gone' }, { status: 404 })),
    http.post(PATH, async ({ request }) => {
      records.push({ id: 'c', ...((await request.json()) as any) });
      return HttpResponse.json(records.at(-1), { status: 201 });
    }),
    http.patch(`${PATH}/a`, async ({ request }) => {
      patches.push(await request.json());
      return HttpResponse.json(Object.assign(records[0]!, patches.at(-1)));
    }),
  );
});

test('an empty list offers to add, and the new record is then the one in the URL', async () => {
  records = [];
  await show();
  expect(await screen.findByText('emptyMessage')).toBeOnTheScreen();
  await press('add');
  await press('Save');
  expect(await screen.findByText('Must not be empty')).toBeOnTheScreen();
  await userEvent.type(question(), 'Badge number');
  await press('Save');
  await waitFor(() => expect(url.getState().id).toBe('c'));
  await press('Back to the list');
  expect(await screen.findByRole('button', { name: 'Badge number' })).toBeOnTheScreen();
});

test('what is typed during the first save of a new record stays, as an edit of it', async () => {
  let answer = () => {};
  const answered = new Promise<void>((resolve) => {
    answer = resolve;
  });
  // Holds the request, which then goes on to the usual handler.
  server.use(http.post(PATH, () => answered));
  await show();
  await screen.findByText('Car');
  await press('add');
  await userEvent.type(question(), 'Badge');
  await press('Save');
  await userEvent.type(question(), ' number');
  answer();
  await screen.findByRole('heading', { name: 'Badge' });
  expect(url.getState().id).toBe('c');
  expect(question()).toHaveDisplayValue('Badge number');
});

test('search ignores accents, and says when nothing matches', async () => {
  await show();
  await screen.findByText('Car');
  await userEvent.type(screen.getByLabelText('search'), 'buro');
  expect(screen.getByText('Büro')).toBeOnTheScreen();
  expect(screen.queryByText('Car')).toBeNull();
  await userEvent.type(screen.getByLabelText('search'), 'x');
  await press('Clear search');
  expect(screen.getByText('Car')).toBeOnTheScreen();
});

test('a change from elsewhere neither replaces what is being typed nor is undone by saving', async () => {
  await editCar();
  records[0] = { ...records[0]!, required: true };
  await act(() => client.invalidateQueries());
  expect(question()).toHaveDisplayValue('Car plate');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Car plate' })).toBeOnTheScreen();
  expect(patches).toEqual([{ label: 'Car plate' }]);
});

test('an untouched editor follows a change from elsewhere', async () => {
  url.setState({ id: 'a' });
  await show();
  await screen.findByDisplayValue('Car');
  records[0] = record('a', 'Van');
  await act(() => client.invalidateQueries());
  expect(await screen.findByDisplayValue('Van')).toBeOnTheScreen();
});

test("the server's complaint stands beside its input, which keeps its text", async () => {
  const refusal = { code: 'invalid', message: 'Check the input', fields: { label: 'Is taken' } };
  server.use(http.patch(`${PATH}/a`, () => HttpResponse.json(refusal, { status: 400 })));
  await editCar();
  await press('Save');
  expect(await screen.findByText('Is taken')).toBeOnTheScreen();
  expect(question()).toHaveDisplayValue('Car plate');
});

test('closing asks before it discards an edit', async () => {
  await editCar();
  await press('Back to the list');
  await press('Keep editing');
  expect(question()).toHaveDisplayValue('Car plate');
  await press('Back to the list');
  await press('Discard');
  await press('Car');
  expect(question()).toHaveDisplayValue('Car');
});

test('an edit that was left comes back for the same user only', async () => {
  const owner = session;
  await (await editCar()).unmount();
  session = { ...owner, me: { user: { id: 'another' } } };
  const other = await show();
  await screen.findByDisplayValue('Car');
  await other.unmount();

  session = owner;
  url.setState({}, true);
  await show();
  expect(await screen.findByDisplayValue('Car plate')).toBeOnTheScreen();
  await press('Undo changes');
  expect(question()).toHaveDisplayValue('Car');
});

test('deleting asks first, and says what still uses the record', async () => {
  const inUse = { code: 'in_use', message: 'This field is used by Guest' };
  server.use(
    http.delete(`${PATH}/a`, () => HttpResponse.json(inUse, { status: 409 }), { once: true }),
    http.delete(`${PATH}/a`, () => {
      records.shift();
      return new HttpResponse(null, { status: 204 });
    }),
  );
  await editCar();
  await press('Delete');
  expect(screen.getByText('It goes.')).toBeOnTheScreen();
  await press('Delete');
  expect(await screen.findByText(inUse.message)).toBeOnTheScreen();
  await press('Delete');
  await screen.findByText('Büro');
  expect(screen.queryByText('Car')).toBeNull();
});

test('an edit left on a record that was then deleted says so, and can be discarded', async () => {
  await (await editCar()).unmount();
  records.shift();
  client.clear();
  await show();
  expect(await screen.findByText('This no longer exists')).toBeOnTheScreen();
  await press('Back to the list');
  await press('Discard');
  expect(await screen.findByText('Büro')).toBeOnTheScreen();
});
