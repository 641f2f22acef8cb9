import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { renderInConsole } from '@/testing/console';
import { deviceFiles } from '@/testing/native/files';
import { Button } from '@/ui';
import { DownloadStatus, useDownload } from '.';

const URI = 'file:///cache/exports/visits.csv';

function Exporter() {
  const download = useDownload();
  return (
    <>
      <Button label="Export" onPress={() => download.start({ path: 'visits.csv', name: 'visits.csv' })} />
      <DownloadStatus download={download} />
    </>
  );
}

/** Starts an export of two lines, and gives the rest of its stream once the first has come. */
async function halfway() {
  let stream: ReadableStreamDefaultController;
  const body = new ReadableStream({
    start(controller) {
      stream = controller;
      controller.enqueue(Buffer.from('Name\r\n'));
    },
  });
  const headers = { 'content-type': 'text/csv; charset=utf-8', 'x-parts': '2' };
  // The stream itself, since the test environment's Response turns a broken one into one that ends well.
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ ok: true, body, headers: new Headers(headers) } as Response);
  jest.mocked(shareAsync).mockClear();
  await renderInConsole(<Exporter />);
  await fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await screen.findByText('50%');
  return stream;
}

test('a whole export opens the share sheet', async () => {
  const stream = await halfway();
  stream.enqueue(Buffer.from('Ana\r\n'));
  stream.close();
  await waitFor(() => expect(screen.queryByText(/Preparing/)).toBeNull());
  expect(shareAsync).toHaveBeenCalledWith(URI, expect.objectContaining({ mimeType: 'text/csv' }));
  expect(Buffer.from(deviceFiles.get(URI)).toString()).toBe('Name\r\nAna\r\n');
});

test('a cancelled export leaves no file, and shares nothing', async () => {
  await halfway();
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel visits.csv' }));
  await waitFor(() => expect(deviceFiles.has(URI)).toBe(false));
  expect(shareAsync).not.toHaveBeenCalled();
  expect(screen.queryByText(/visits\.csv/)).toBeNull();
});

test('an export that is cut off says so, and is never passed off as whole', async () => {
  (await halfway()).error(new Error('The connection was lost'));
  await screen.findByText('visits.csv was not saved');
  expect(deviceFiles.has(URI)).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});
