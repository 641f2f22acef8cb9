import { act, fireEvent, screen } from '@testing-library/react-native';
import { NO_LISTS } from '@visitor-sign/core/emergency';
import { useDevice } from '@/features/device';
import { deviceStorage, renderUi } from '@/testing';
import { EmergencyGate } from './emergency-gate';
import { EmergencyActions } from './staff-actions';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const building = { id: 'hq', name: 'Head Office', offsets: [], emergencyTemplates: [] };
const people = [{ id: 'v0', kind: 'visitor', name: 'Ben Okoro', inAt: 1 }];
const holding = (open) => ({
  rollCall: { ...NO_LISTS, lists: [{ building, asOf: 1, people, open, silentKiosks: [] }] },
});

test('a start that failed does not leave the next emergency’s list open to visitors', async () => {
  useDevice.setState({ config: { kiosk: { id: 'k' }, building }, ...holding([]) });
  await renderUi(
    <EmergencyGate>
      <EmergencyActions member={{ id: 'olive', name: 'Olive Okafor' }} />
    </EmergencyGate>,
    { density: 'visitor' },
  );
  deviceStorage.full = true;
  await fireEvent.press(screen.getByRole('button', { name: 'Start an emergency' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Start emergency' }));
  await screen.findByText(/Not saved/);

  const start = {
    kind: 'start',
    id: 'fire',
    serial: 1,
    at: 2,
    message: 'Leave now.',
    drill: false,
    evacuate: true,
  };
  const fire = { id: 'fire', status: 'running', people, log: [start] };
  await act(() => useDevice.setState(holding([fire])));
  expect(screen.getByRole('button', { name: 'Staff: roll call' })).toBeTruthy();
  expect(screen.queryByText('Ben Okoro')).toBeNull();
});
