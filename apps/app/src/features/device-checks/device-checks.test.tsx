import { fireEvent, screen } from '@testing-library/react-native';
import { FAULTS, printerSettings } from '@visitor-sign/core/printers';
import { HttpResponse, http } from 'msw';
import { Platform } from 'react-native';
import { useDevice } from '@/features/device';
import { lastCameraState } from '@/platform/camera-health';
import { deviceCamera, renderUi, SERVER, server } from '@/testing';
import { deviceLock } from '@/testing/native/kiosk-lock';
import { devicePrinters } from '@/testing/native/tcp';
import { DeviceChecks } from '.';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const host = 'badges.test:9100';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const see = (text) => screen.findByText(text, {}, { timeout: 15_000 });

function open() {
  const place: any = {
    building: { name: 'Head Office' },
    entryPoint: { name: 'North Door', ...printerSettings.parse({ printerHost: host }) },
  };
  return renderUi(<DeviceChecks {...place} waiting={2} timeOf={() => '09:00'} />, { density: 'visitor' });
}

test('with no server, the app still tests its printer, camera and clock, and says what to do', async () => {
  useDevice.setState({ offline: true, lastSync: { at: 1, skew: -600_000 } });
  deviceCamera.allowed = false;
  await open();
  await see(/Check this tablet’s Wi-Fi/);
  await see('10 min fast');
  await press('Test: Badge printer');
  await see(FAULTS.unreachable);
  devicePrinters.set(host, []);
  await press('Test: Badge printer');
  await see('Answers');
  await press('Test: Camera');
  await see(/^Allow the camera/);
  expect(lastCameraState()).toBe('denied');
});

test('failed messages are counted, and gone once they are retried', async () => {
  useDevice.setState({ offline: false });
  let items = ['a', 'b'].map((id) => ({ id, channel: 'email', at: '2027-01-11T09:00:00Z' }));
  server.use(
    http.get(`${SERVER}/device/failed-messages`, () => HttpResponse.json({ items })),
    http.post(`${SERVER}/device/failed-messages/:id/retry`, ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
      return new HttpResponse(null, { status: 204 });
    }),
  );
  await open();
  await see('2 failed');
  await press('Retry the failed messages');
  await see('None');
});

test('an unlocked tablet says how to lock it, and notices when staff have', async () => {
  await open();
  if (Platform.OS === 'android') {
    await press('Pin the screen');
    await see('Screen pinned');
  } else {
    await see(/turn on Guided Access/);
    deviceLock.state = 'locked';
    await see('On');
  }
  expect(screen.queryByText(/Visitors can leave this app/)).toBeNull();
});
