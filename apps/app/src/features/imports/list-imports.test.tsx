import { screen, userEvent } from '@testing-library/react-native';
import { HttpResponse, http } from 'msw';
import { pickFile } from '@/platform/file-picker';
import { server } from '@/testing';
import { ACCOUNT, renderInConsole } from '@/testing/console';
import { ImportStaff } from './list-imports';

jest.mock('@/platform/file-picker');

const none = { count: 0, items: [] };
const report = {
  source: { sheet: null, sheets: [], columns: [{ column: 'name', heading: 'Name' }], ignored: [] },
  added: { count: 1, items: [{ name: 'Ana Costa', details: [], changes: [] }] },
  changed: none,
  problems: none,
  unchanged: 0,
};

async function choose(size: number) {
  jest
    .mocked(pickFile)
    .mockResolvedValue({ name: 'staff.csv', type: 'text/csv', size, body: 'Name\nAna Costa' as any });
  await renderInConsole(<ImportStaff />, { role: 'owner' });
  await userEvent.press(await screen.findByRole('button', { name: 'Import file' }));
  await userEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('an import that fails keeps its preview, and can be tried again', async () => {
  const answers = [HttpResponse.json(report), HttpResponse.error(), HttpResponse.json(report)];
  const dryRuns = [];
  server.use(
    http.get(`${ACCOUNT}/users/import`, () => HttpResponse.json({ done: 0, total: 0 })),
    http.post(`${ACCOUNT}/users/import`, ({ request }) => {
      dryRuns.push(new URL(request.url).searchParams.get('dryRun'));
      return answers.shift();
    }),
  );
  await choose(14);
  await userEvent.press(await screen.findByRole('button', { name: 'Import 1 person' }));
  expect(await screen.findByText('The import did not finish')).toBeTruthy();
  expect(screen.getByText('Ana Costa')).toBeTruthy();

  await userEvent.press(screen.getByRole('button', { name: 'Import 1 person' }));
  expect(await screen.findByText('Imported: 1 new, 0 changed')).toBeTruthy();
  expect(dryRuns).toEqual(['true', 'false', 'false']);
});

test('a file that is too large is refused with the limit', async () => {
  await choose(21 * 2 ** 20);
  expect(await screen.findByText(/at most 20 MB/)).toBeTruthy();
});
