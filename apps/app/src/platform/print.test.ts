import { printAsync } from 'expo-print';
import { printPicture } from './label-page';
import { printPass } from './print';

test('a name is printed as text, never as markup', async () => {
  await printPass({ title: '<b>Ana</b>', lines: ['R&D'], code: 'pass' });
  const { html } = jest.mocked(printAsync).mock.calls[0][0];
  expect(html).toContain('&#60;b&#62;Ana');
  expect(html).toContain('R&#38;D');
  expect(html).not.toContain('<b>');
});

test('a label’s page is the label’s size, in points', async () => {
  await printPicture('Badge', { uri: 'data:image/png;base64,', width: 1200, height: 900, dpi: 300 });
  expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 288, height: 216 }));
});
