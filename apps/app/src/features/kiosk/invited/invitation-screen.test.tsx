import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { invitationHash } from '@visitor-sign/core/invitations';
import { contactHash } from '@visitor-sign/core/kiosks';
import { useDevice } from '@/features/device';
import { loadQueue } from '@/features/queue';
import { deviceCamera, renderUi } from '@/testing';
import { sampleForm } from '../../../../../../packages/core/src/testing/sample-forms';
import { InvitationScreen } from './invitation-screen';

jest.mock('expo-sqlite', () => require('@/testing/native/sqlite').sqlite);

const config = {
  building: { id: 'hq', country: 'GB', offsets: [] },
  forms: [sampleForm({ host: 'required' })],
  expressButtons: [],
  hashKey: 'key',
};
const held = (code, more) => ({
  codeHash: invitationHash('key', code),
  validFrom: '2020-01-01',
  validTo: '2999-01-01',
  cancelled: false,
  ...more,
});
const guest = {
  invitationId: 'ana',
  visitorTypeId: 'guest',
  hostUserId: 'hana',
  contactHash: contactHash('key', 'ana@example.org'),
  prepared: { name: 'Ana Costa', vouched: true, settled: [], agreementVersions: {}, remember: false },
};
const SLOW = { timeout: 10_000 };

async function scan(code) {
  const onDone = jest.fn();
  deviceCamera.code = `vs:invite:${code}`;
  await renderUi(<InvitationScreen config={config} onDone={onDone} onHome={jest.fn()} />, {
    density: 'visitor',
  });
  return onDone;
}

beforeEach(() => {
  const invitations = [held('good', { guest }), held('old', { validTo: '2020-01-01' })];
  useDevice.setState({ config, invitations, offline: true, staff: [{ id: 'hana', name: 'Hana Lee' }] });
});

test('with no network one scan queues the sign-in, and a second queues nothing', async () => {
  const onDone = await scan('good');
  await waitFor(() => expect(onDone).toHaveBeenCalled(), SLOW);
  expect(onDone.mock.calls).toMatchObject([
    [{ outcome: 'signedIn', name: 'Ana Costa', hostName: 'Hana Lee' }],
  ]);
  await screen.unmount();
  await scan('good');
  await screen.findByText('You’re already signed in', {}, SLOW);
  expect(await loadQueue()).toHaveLength(1);
});

test('an expired code says when it was for, and leads to the ordinary sign-in', async () => {
  await scan('old');
  await screen.findByText(/It was for Wednesday,? 1 January 2020/, {}, SLOW);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in without it' }));
  await screen.findByLabelText(/^E-mail or phone/);
});

test('a code that an offline tablet does not hold is not called wrong', async () => {
  await scan('new');
  await screen.findByText('We can’t check that just now', {}, SLOW);
});
