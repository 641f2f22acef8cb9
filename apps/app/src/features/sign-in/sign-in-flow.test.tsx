import { act, fireEvent, screen } from '@testing-library/react-native';
import { indexByName } from '@visitor-sign/core/names';
import { arrival } from '@visitor-sign/core/visits';
import { deviceCamera, renderUi } from '@/testing';
import {
  sampleAgreement,
  sampleField,
  sampleForm,
  sampleMatch,
  screeningFields,
} from '../../../../../packages/core/src/testing/sample-forms';
import { preloadSignIn, SignInFlow, SignInPreview } from '.';

const staff = ['Hana Lee', 'Inés Muñoz', 'Łukasz Sørensen', '王芳'].map((name, at) => ({
  id: `u${at}`,
  name,
}));

async function start(form, given = {}, language = 'en') {
  const ports = {
    searchHosts: indexByName(staff),
    submit: jest.fn(async () => undefined),
    finish: jest.fn(),
    cancel: jest.fn(),
    endGroup: jest.fn(),
    ...given,
  };
  await renderUi(<SignInFlow forms={[form].flat()} country="GB" channel="kiosk" ports={ports} />, {
    density: 'visitor',
    language,
  });
  return { ...ports, sent: () => ports.submit.mock.calls.map(([visit]) => arrival.parse(visit.arrival)) };
}

const button = (name) => screen.getByRole('button', { name });
const press = (name) => fireEvent.press(button(name));
const tick = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeAll(preloadSignIn);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('details', () => {
  test('takes all five kinds of field, and names each one that is still missing', async () => {
    const choice = (kind) => sampleField(kind, { kind, options: [`${kind} A`, `${kind} B`], required: true });
    const fields = [
      sampleField('text', { required: true }),
      sampleField('essay', { kind: 'essay', required: true }),
      ...['dropdown', 'radio', 'multi'].map(choice),
    ];
    const ports = await start([sampleForm({ id: 'other' }), sampleForm({ fields })]);
    await press('guest');
    for (const [missing, answer] of [
      ['Full name', () => type('Full name', 'Ana Costa')],
      ['text', () => type('text', 'AB12')],
      ['essay', () => type('essay', 'Hello')],
      [
        'dropdown',
        () => tick('combobox', 'dropdown').then(() => fireEvent.press(screen.getByText('dropdown B'))),
      ],
      ['radio', () => tick('radio', 'radio A')],
      ['multi', () => tick('checkbox', 'multi B').then(() => tick('checkbox', 'multi A'))],
    ]) {
      expect(screen.getByText(`Still needed: ${missing}`)).toBeOnTheScreen();
      expect(button('Sign in')).toBeDisabled();
      await answer();
    }
    expect(screen.getByText('5 of 2000')).toBeOnTheScreen();
    await press('Sign in');
    expect(ports.sent()[0].answers).toEqual({
      text: 'AB12',
      essay: 'Hello',
      dropdown: 'dropdown B',
      radio: 'radio A',
      multi: ['multi B', 'multi A'],
    });
  });

  test('a wrong address is marked once the visitor has left it', async () => {
    await start(sampleForm());
    await type('E-mail', 'ana@');
    expect(screen.queryByText(/Enter an address/)).toBeNull();
    await fireEvent(screen.getByLabelText('E-mail'), 'blur');
    expect(screen.getByText(/Enter an address/)).toBeOnTheScreen();
  });

  test('shows the admin’s translations, and sends the untranslated option', async () => {
    const translations = { es: { label: 'Motivo', options: ['Reunión'] } };
    const fields = [sampleField('purpose', { kind: 'radio', options: ['Meeting'], translations })];
    const ports = await start(sampleForm({ fields }), {}, 'es');
    await type('Nombre completo', 'Ana');
    await tick('radio', 'Reunión');
    await press('Registrarse');
    expect(screen.queryByText('purpose')).toBeNull();
    expect(ports.sent()[0]).toMatchObject({ answers: { purpose: 'Meeting' }, language: 'es' });
  });

  test('asks before erasing what was typed', async () => {
    const ports = await start(sampleForm());
    await type('Full name', 'Ana');
    await press('Back');
    await press('Carry on');
    expect(ports.cancel).not.toHaveBeenCalled();
    await press('Cancel');
    await press('Stop and erase');
    expect(ports.cancel).toHaveBeenCalledTimes(1);
  });
});

describe('the host picker', () => {
  const HOST = 'Who are you visiting?';

  test.each([
    ['munoz', 'Inés Muñoz'],
    ['MUÑOZ', 'Inés Muñoz'],
    ['lukasz sorensen', 'Łukasz Sørensen'],
    ['王', '王芳'],
  ])('finds %s', async (query, name) => {
    const ports = await start(sampleForm());
    await type('Full name', 'Ana');
    await type(HOST, query);
    await fireEvent.press(screen.getByText(name));
    await press('Sign in');
    expect(ports.finish).toHaveBeenCalledWith(expect.objectContaining({ hostName: name }));
  });

  test('lists nobody for one letter, and lets no typed name pass as a choice', async () => {
    await start(sampleForm());
    await type('Full name', 'Ana');
    await type(HOST, 'h');
    expect(screen.queryByText('Hana Lee')).toBeNull();
    expect(button('Sign in')).toBeDisabled();
  });

  test('drops a slow answer to an earlier query, and offers a failed search again', async () => {
    const calls = [];
    await start(sampleForm(), {
      searchHosts: () => new Promise((resolve, reject) => calls.push({ resolve, reject })),
    });
    await type(HOST, 'ha');
    await type(HOST, 'ines');
    await act(async () => calls[1].reject(new Error('offline')));
    await act(async () => calls[0].resolve([staff[0]]));
    expect(screen.queryByText('Hana Lee')).toBeNull();
    await press('Search again');
    await act(async () => calls[2].resolve([staff[1]]));
    expect(button(/Inés Muñoz/)).toBeOnTheScreen();
  });
});

describe('the returning check', () => {
  const fields = [sampleField('plate'), sampleField('purpose', { kind: 'radio', options: ['Tour'] })];
  const ana = sampleMatch({ answers: { purpose: 'Tour' }, maskedFieldIds: ['plate'] });
  async function recognised(given = {}) {
    const findReturning = jest.fn(async () => [ana]);
    const ports = await start(sampleForm({ fields }), { findReturning, ...given });
    for (const typed of ['ana@example.c', 'ana@example.co', 'Ana@example.com'])
      await type('E-mail or phone', typed);
    await wait(400);
    expect(findReturning.mock.calls).toEqual([[{ contact: 'ana@example.com', visitorTypeId: 'guest' }]]);
    expect(screen.getByText('Are you Ana C.?')).toBeOnTheScreen();
    await press('Yes, that’s me');
    return ports;
  }

  test('prefills with masks, and a changed name takes all of it off the screen', async () => {
    const ports = await recognised();
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
    expect(screen.getByPlaceholderText('•••• 23')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Tour' })).toBeChecked();

    await type('Full name', 'Rui Costa');
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('');
    expect(screen.queryByPlaceholderText(/•/)).toBeNull();
    expect(screen.getByRole('radio', { name: 'Tour' })).not.toBeChecked();
    await press('Sign in');
    expect(ports.sent()[0]).toMatchObject({ returning: null, person: { name: 'Rui Costa', company: null } });
  });

  test('signs an open visit out first', async () => {
    const signOut = jest.fn().mockRejectedValueOnce(new Error('no')).mockResolvedValue(undefined);
    await recognised({ findOpenVisit: () => 'old', signOut });
    await press('Sign out and continue');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    await press('Sign out and continue');
    expect(signOut).toHaveBeenLastCalledWith('old');
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  test('offers each of several people on one contact', async () => {
    await start(sampleForm(), {
      findReturning: async () => [ana, sampleMatch({ token: 'r', name: 'Rui Costa' })],
    });
    await type('E-mail or phone', 'office@example.com');
    await press('Next');
    await press(/Rui C\./);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Rui Costa');
  });

  test('carries on after a second without an answer, and keeps the contact', async () => {
    await start(sampleForm(), { findReturning: () => new Promise(() => {}) });
    await type('E-mail or phone', '020 7946 0123');
    await press('Next');
    await wait(999);
    expect(screen.queryByLabelText('Full name')).toBeNull();
    await wait(1);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('020 7946 0123');
  });
});

describe('the later steps', () => {
  async function after(form, given = {}) {
    const ports = await start(sampleForm(form), given);
    await type('Full name', 'Ana Costa');
    await press('Next');
    return ports;
  }

  test('an agreement must be ticked, and a signature can be typed', async () => {
    const mediaUri = jest.fn((url) => `file:///cache${url}`);
    const agreements = [sampleAgreement('nda', 3, { videoUrl: '/media/intro.mp4' })];
    const ports = await after({ agreements, signature: true }, { mediaUri });
    expect(mediaUri).toHaveBeenCalledWith('/media/intro.mp4');
    expect(button('Next')).toBeDisabled();
    await tick('checkbox', 'I agree');
    await press('Next');
    await fireEvent(screen.getByTestId('signature-room'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 600 } },
    });
    await press('Type instead');
    await type('Type your name as your signature', ' Ana Costa ');
    await press('Sign in');
    expect(ports.sent()[0]).toMatchObject({
      agreementVersions: { nda: 3 },
      signature: { kind: 'typed', text: 'Ana Costa' },
    });
  });

  test('a drawn signature is scaled, kept inside the pad, and can be cleared', async () => {
    const ports = await after({ signature: true });
    await fireEvent(screen.getByTestId('signature-room'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 600 } },
    });
    const draw = async (...points) => {
      const pad = screen.getByLabelText('Signature pad');
      for (const [at, [locationX, locationY]] of points.entries())
        await fireEvent(pad, at ? 'responderMove' : 'responderGrant', {
          nativeEvent: { locationX, locationY },
        });
      await fireEvent(pad, 'responderRelease');
    };
    await draw([5, 5]);
    expect(button('Sign in')).toBeDisabled();
    await press('Clear');
    await draw([10, 10], [10, 10.1], [50, 40], [900, -20]);
    await press('Sign in');
    expect(ports.sent()[0].signature.strokes).toEqual([[20, 20, 100, 80, 640, 0]]);
  });

  test('a required photo is taken after a countdown, and can be taken again', async () => {
    const ports = await after({ photo: 'required' });
    await wait(2000);
    expect(screen.getByText('1')).toBeOnTheScreen();
    expect(button('Sign in')).toBeDisabled();
    await wait(1000);
    await press('Retake');
    expect(button('Sign in')).toBeDisabled();
    await wait(3000);
    await press('Sign in');
    expect(atob(ports.sent()[0].photo)).toMatch(/^jpg/);
  });

  test('an optional photo is never taken unasked', async () => {
    const ports = await after({ photo: 'optional' });
    await wait(10_000);
    await press('Skip and sign in');
    expect(ports.sent()[0].photo).toBeNull();
  });

  test('a denied camera sends a visitor who needs a photo to staff', async () => {
    deviceCamera.allowed = false;
    const ports = await after({ photo: 'required' });
    expect(screen.getByText(/Allow the camera/)).toBeOnTheScreen();
    await press('I’ll go to reception');
    expect(ports.cancel).toHaveBeenCalledTimes(1);
    expect(ports.submit).not.toHaveBeenCalled();
  });
});

describe('saving', () => {
  test('two taps make one visit, and a full disk keeps everything for a retry with the same id', async () => {
    let fail = (_) => {};
    const submit = jest
      .fn()
      .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)))
      .mockResolvedValue(undefined);
    const ports = await start(sampleForm(), { submit });
    await type('Full name', 'Ana Costa');
    await press('Sign in');
    await press('Sign in');
    await press('Add another person');
    expect(submit).toHaveBeenCalledTimes(1);

    await act(async () => fail(Object.assign(new Error('quota'), { full: true })));
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(ports.finish).not.toHaveBeenCalled();
    await press('Sign in');
    expect(submit.mock.calls[1]).toEqual(submit.mock.calls[0]);
    expect(ports.finish).toHaveBeenCalledTimes(1);
  });

  test('a group that is wiped half way is closed once', async () => {
    const ports = await start(sampleForm({ fields: [screeningFields[0]] }));
    await type('Full name', 'Ana Costa');
    await type('Company', 'Acme');
    await tick('radio', 'Yes');
    await press('Add another person');
    expect(screen.getByText('Tools need a permit.')).toBeOnTheScreen();
    await press('Next person');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
    await screen.unmount();
    expect(ports.endGroup.mock.calls).toEqual([[ports.sent()[0].group.id]]);
  });

  test('a preview starts again when it ends', async () => {
    await renderUi(<SignInPreview form={sampleForm()} country={null} />, { density: 'visitor' });
    await type('Full name', 'Ana');
    await press('Sign in');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
  });
});
