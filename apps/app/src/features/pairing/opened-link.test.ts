import { getServerAddress, setServerAddress } from '@/api';
import { kioskMode } from '@/platform/kiosk-mode';
import { SERVER } from '@/testing';
import { redirectSystemPath } from './opened-link';

const link = 'visitor-sign://kiosk?server=https%3A%2F%2Fvisitors.example.com&code=K7QM-4WXR';
const open = (path: string, initial = true) => redirectSystemPath({ path, initial });

test('a link gives a new install its server', () => {
  setServerAddress('');
  expect(open('visitor-sign://admin?server=no%20address')).toBe('/');
  expect(open(link)).toBe(link);
  expect(getServerAddress()).toBe('https://visitors.example.com');
});

test('a link for another server changes nothing, and its code is dropped', () => {
  expect(open(link)).toBe('/');
  expect(getServerAddress()).toBe(SERVER);
  expect(open('visitor-sign://admin/emergency')).toBe('visitor-sign://admin/emergency');
});

test('no link leads out of a kiosk', () => {
  kioskMode.set(true);
  expect([open('visitor-sign://admin'), open('visitor-sign://admin', false)]).toEqual(['/kiosk', null]);
});
