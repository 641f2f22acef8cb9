import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  sampleAgreement,
  sampleField,
  sampleForm,
  sampleMatch,
  screeningFields,
} from '../testing/sample-forms.ts';
import { arrival } from '../visits/index.ts';
import {
  arrivalAtDesk,
  currentStep,
  EMPTY_DRAFT,
  goesOnWithHost,
  isAnswered,
  matchLabel,
  openGroupId,
  progressOf,
  readContact,
  reduceFlow,
  startFlow,
  stepsOf,
} from './index.ts';

const hana = { id: 'hana', name: 'Hana Lee' };

function drive(form, { setup = {}, ...device }: any = {}) {
  let ids = 0;
  const context = { language: 'en', newId: () => `id${++ids}`, ...device };
  const flow: any = {
    state: startFlow({ forms: [form], country: 'GB', channel: 'kiosk', recognises: false, ...setup }),
    send(kind, rest = {}) {
      flow.state = reduceFlow(flow.state, { kind, ...rest }, context);
      return flow;
    },
    type({ answers, host, ...person }) {
      const { draft } = flow.state.visitor;
      return flow.send('edit', {
        draft: {
          person: { ...draft.person, ...person },
          host: host ?? draft.host,
          answers: { ...draft.answers, ...answers },
        },
      });
    },
    steps: () => stepsOf(flow.state).map((step) => step.agreement?.id ?? step.kind),
    step: () => currentStep(flow.state).kind,
    sent: () => arrival.parse(flow.state.phase.arrival),
  };
  return flow;
}

const recognised = (form, match = {}, device = {}) =>
  drive(form, { setup: { recognises: true }, ...device }).send('identify', {
    contact: 'Ana@Example.com',
    match: sampleMatch(match),
  });

const agreements = [sampleAgreement('nda', 2), sampleAgreement('safety')];
const full = sampleForm({ agreements, signature: true, photo: 'required' });

describe('steps', () => {
  const two = [sampleForm(), sampleForm({ id: 'contractor' })];
  for (const [name, form, setup, steps] of [
    ['a bare type asks only for details', sampleForm(), {}, ['details']],
    ['several types are chosen from first', null, { forms: two }, ['type']],
    ['a type that was given is not asked', null, { forms: two, visitorTypeId: 'contractor' }, ['details']],
    ['a type that no longer exists is asked again', null, { forms: two, visitorTypeId: 'gone' }, ['type']],
    [
      'all come in order',
      full,
      { recognises: true },
      ['returning', 'details', 'nda', 'safety', 'signature', 'photo'],
    ],
    [
      'no contact means no returning check',
      sampleForm({ email: 'off', phone: 'off' }),
      { recognises: true },
      ['details'],
    ],
    ['the desk asks only for details', full, { channel: 'desk', recognises: true }, ['details']],
  ])
    test(name, () => assert.deepEqual(drive(form, { setup }).steps(), steps));

  for (const [name, form, agreementVersions, steps] of [
    ['signs nothing twice', full, { nda: 2, safety: 1 }, ['photo']],
    [
      'signs a changed agreement again, and only that',
      full,
      { nda: 1, safety: 1 },
      ['nda', 'signature', 'photo'],
    ],
    ['signs each visit of a type without agreements', sampleForm({ signature: true }), {}, ['signature']],
  ])
    test(`a returning visitor ${name}`, () =>
      assert.deepEqual(recognised(form, { agreementVersions }).steps().slice(2), steps));

  test('the indicator leaves out the choice of type', () => {
    const flow = drive(null, { setup: { forms: [full, two[1]] } });
    assert.equal(progressOf(flow.state), null);
    assert.deepEqual(progressOf(flow.send('pickType', { visitorTypeId: 'guest' }).state), { step: 1, of: 5 });
  });

  test('no step is left before it is answered', () => {
    const flow = drive(full);
    const signature = { kind: 'typed', text: 'Ana' };
    for (const answer of [
      () => flow.type({ name: 'Ana Costa' }),
      () => flow.send('agree', { agreed: true }),
      () => flow.send('agree', { agreed: true }),
      () => flow.send('sign', { signature }),
      () => flow.send('photo', { photo: 'abcd' }),
    ]) {
      const before = flow.state;
      assert.equal(flow.send('next').state, before);
      answer().send('next');
    }
    const sent = flow.sent();
    assert.deepEqual(
      [sent.agreementVersions, sent.signature, sent.photo],
      [{ nda: 2, safety: 1 }, signature, 'abcd'],
    );
  });

  test('going back keeps the answers, and from the first step it cancels and wipes them', () => {
    const flow = drive(full).type({ name: 'Ana' }).send('next').send('agree', { agreed: true }).send('back');
    assert.ok(isAnswered(flow.send('next').state));
    flow.send('back').send('back');
    assert.equal(flow.state.phase.kind, 'cancelled');
    assert.doesNotMatch(JSON.stringify(flow.state), /Ana/);
  });

  test('what one person agreed to does not pass to another name', () => {
    const flow = drive(full)
      .type({ name: 'Ana Costa' })
      .send('next')
      .send('agree', { agreed: true })
      .send('back');
    assert.deepEqual(flow.type({ name: 'costa, ána' }).state.visitor.accepted, { nda: 2 });
    assert.deepEqual(flow.type({ name: 'Rui Costa' }).state.visitor.accepted, {});
  });
});

describe('names and contacts', () => {
  for (const name of ['Sukarti', 'Li', 'O', '王'])
    test(`${name} is a whole name`, () =>
      assert.equal(drive(sampleForm()).type({ name }).send('next').sent().person.name, name));

  test('a name of spaces is refused', () =>
    assert.ok(!isAnswered(drive(sampleForm()).type({ name: '   ' }).state)));

  test('pasted control characters are dropped, since the server would refuse them', () =>
    assert.equal(
      drive(sampleForm()).type({ name: ' Ana\u0000 Costa ' }).send('next').sent().person.name,
      'Ana Costa',
    ));

  for (const [typed, value, type] of [
    [' Ana@Example.com ', 'ana@example.com'],
    ['020 7946 0123', '+442079460123'],
    ['+44 (0)20 7946 0123', '+442079460123'],
    ['0044 20 7946 0123', '+442079460123'],
    ['+1 202 555 0143', '+12025550143'],
    ['ana@', undefined],
    ['020 7946 0123', undefined, { phone: 'off' }],
  ])
    test(`the returning check reads "${typed}" as ${value ?? 'no contact'}`, () =>
      assert.equal(readContact(sampleForm(type).type, typed, 'GB')?.value, value));

  test('people on one contact are offered by short name, or in full where that is the same', () => {
    const all = ['Ana Costa', 'Rui Costa', 'Rui Cruz'].map((name) => sampleMatch({ name }));
    assert.deepEqual(
      all.map((match) => matchLabel(match, all)),
      ['Ana C.', 'Rui Costa', 'Rui Cruz'],
    );
  });
});

describe('a returning visitor', () => {
  const fields = [
    sampleField('purpose', { kind: 'dropdown', options: ['Meeting', 'Tour'] }),
    sampleField('plate', { required: true }),
    sampleField('lunch', { kind: 'radio', options: ['Yes', 'No'], askEveryVisit: true }),
  ];
  const form = sampleForm({ fields, phone: 'required', agreements: [agreements[0]] });
  const saved = {
    answers: { purpose: 'Tour', lunch: 'Yes' },
    maskedFieldIds: ['plate'],
    agreementVersions: { nda: 2 },
  };

  test('keeps masked details, and gets neither the host nor what is asked every visit', () => {
    const sent = recognised(form, saved).send('next').sent();
    assert.deepEqual(sent.person, {
      name: 'Ana Costa',
      company: 'Acme',
      email: 'Ana@Example.com',
      phone: null,
    });
    assert.deepEqual([sent.answers, sent.hostUserId], [{ purpose: 'Tour' }, null]);
    assert.deepEqual(sent.returning, { token: 'ana-token', keptFieldIds: ['plate'] });
  });

  test('replaces a masked answer by typing over it', () => {
    const sent = recognised(form, saved)
      .type({ answers: { plate: 'AB12' } })
      .send('next')
      .sent();
    assert.deepEqual([sent.answers.plate, sent.returning.keptFieldIds], ['AB12', []]);
  });

  test('who changes the name gets nothing of the earlier visit', () => {
    const flow = recognised(form, saved).type({ name: 'Rui Costa' });
    assert.ok(!isAnswered(flow.state));
    flow.type({ phone: '020 7946 0123', answers: { plate: 'R1' } }).send('next');
    const sent = flow.send('agree', { agreed: true }).send('next').sent();
    assert.deepEqual([sent.returning, sent.answers, sent.person.company], [null, { plate: 'R1' }, null]);
  });

  test('who slips in the name and mends it loses nothing', () => {
    const flow = recognised(form, saved);
    const before = flow.state.visitor;
    assert.deepEqual(flow.type({ name: 'Ana Cost' }).type({ name: 'Ana Costa' }).state.visitor, before);
  });

  test('who goes back and turns out to be someone else starts blank', () => {
    const flow = recognised(form, saved)
      .send('back')
      .send('identify', { contact: 'Ana@Example.com', match: null });
    assert.deepEqual(flow.state.visitor.draft, {
      person: { name: '', email: 'Ana@Example.com', phone: null, company: null },
      host: null,
      answers: {},
    });
  });

  test('can ask not to be remembered', () =>
    assert.equal(
      recognised(form, saved).send('remember', { remember: false }).send('next').sent().remember,
      false,
    ));
});

describe('someone who is still signed in', () => {
  const device = { findOpenVisit: ({ email }) => (email === 'ana@example.com' ? 'old' : null) };

  test('is asked as soon as they are recognised, and only once', () => {
    const flow = recognised(sampleForm(), {}, device);
    assert.deepEqual(flow.state.phase, { kind: 'signOutFirst', visitId: 'old', resume: null });
    assert.equal(flow.send('signedOut').send('next').state.phase.kind, 'saving');
  });

  test('is otherwise asked after details, and then goes on', () => {
    const flow = drive(full, device).type({ name: 'Ana', email: 'ANA@example.com' }).send('next');
    assert.equal(flow.state.phase.kind, 'signOutFirst');
    assert.equal(flow.send('signedOut').step(), 'agreement');
  });

  test('can stay signed in', () =>
    assert.equal(recognised(sampleForm(), {}, device).send('stay').state.phase.kind, 'cancelled'));
});

describe('screening', () => {
  const form = sampleForm({ fields: screeningFields });
  const screened = (answers, device = {}) =>
    drive(form, device).type({ name: 'Ana Costa', host: hana, answers }).send('next');

  for (const [name, answers, blocked, outcome, message] of [
    ['harmless answers let in', { tools: 'No', fever: 'No' }, false, 'signedIn', null],
    ['a holding answer holds', { tools: 'Yes' }, false, 'held', 'Tools need a permit.'],
    ['a denial outranks a hold', { tools: 'Yes', press: 'Yes' }, false, 'denied', 'No press today.'],
    ['the watchlist holds without a reason', { tools: 'Yes' }, true, 'held', null],
    ['the watchlist comes before a check-only answer', { fever: 'Yes' }, true, 'held', null],
  ])
    test(name, () => {
      const flow = screened(answers, { isBlocked: () => blocked });
      const sent = flow.sent();
      assert.deepEqual(
        [sent.outcome, sent.person.name, 'fever' in sent.answers],
        [outcome, 'Ana Costa', false],
      );
      assert.equal(flow.send('saved').state.phase.result.message, message);
    });

  test('a check-only denial leaves nothing but the type', () => {
    const flow = screened({ fever: 'Yes', press: 'Yes' }, { language: 'es' });
    const nobody = { visitorTypeId: 'guest', channel: 'kiosk', outcome: 'denied', remember: false };
    assert.deepEqual(flow.sent(), arrival.parse(nobody));
    const { name, hostName, message } = flow.send('saved').state.phase.result;
    assert.deepEqual([name, hostName, message], [null, null, 'Come back when you are well.']);
  });

  test('the message is in the visitor’s language', () =>
    assert.equal(
      screened({ tools: 'Yes' }, { language: 'es' }).state.phase.result.message,
      'Hace falta un permiso.',
    ));

  test('someone who is denied signs nothing, and someone who is held signs everything', () => {
    const after = (answers) =>
      drive({ ...full, fields: screeningFields })
        .type({ name: 'Ana', answers })
        .send('next');
    assert.equal(after({ press: 'Yes' }).sent().outcome, 'denied');
    assert.equal(after({ tools: 'Yes' }).step(), 'agreement');
  });

  test('a server’s outcome outranks the device’s', () =>
    assert.equal(screened({}).send('saved', { outcome: 'held' }).state.phase.result.outcome, 'held'));
});

describe('saving', () => {
  test('a second tap changes nothing, and a retry has the same id and answers', () => {
    const flow = drive(sampleForm()).type({ name: 'Ana' }).send('next');
    const saving = flow.state;
    assert.equal(flow.send('next').state, saving);
    assert.deepEqual(flow.send('saveFailed').send('next').state, saving);
  });
});

describe('a group', () => {
  const form = sampleForm({ fields: screeningFields });
  const first = () =>
    drive(form)
      .type({ name: 'Ana', email: 'ana@example.com', company: 'Acme', host: hana, answers: { tools: 'No' } })
      .send('next', { another: true });

  test('passes on only the host and company, and marks its last member', () => {
    const flow = first();
    assert.deepEqual(flow.sent().group, { id: 'id1', last: false });
    assert.deepEqual(flow.send('saved').state.visitor.draft, {
      person: { name: '', email: null, phone: null, company: 'Acme' },
      host: hana,
      answers: {},
    });
    assert.deepEqual(flow.type({ name: 'Ben' }).send('next').sent().group, { id: 'id1', last: true });
    const { visitId, admitted } = flow.send('saved').state.phase.result;
    assert.deepEqual([visitId, openGroupId(flow.state)], ['id2', null]);
    assert.deepEqual(admitted, [
      { visitId: 'id1', name: 'Ana' },
      { visitId: 'id2', name: 'Ben' },
    ]);
  });

  test('that stops early ends on its last sign-in, and is left to be closed', () => {
    const flow = first().send('saved').send('cancel');
    assert.deepEqual([flow.state.phase.result.name, openGroupId(flow.state)], ['Ana', 'id1']);
  });

  test('is not linked to a member who is denied without a name', () => {
    const flow = first()
      .send('saved')
      .type({ name: 'Ben', answers: { fever: 'Yes' } })
      .send('next');
    assert.equal(flow.sent().group, undefined);
    assert.equal(openGroupId(flow.send('saved').state), 'id1');
  });

  test('tells a held member before the next one starts', () => {
    const flow = drive(form)
      .type({ name: 'Ana', answers: { tools: 'Yes' } })
      .send('next', { another: true });
    assert.equal(flow.send('saved').state.phase.kind, 'told');
    assert.equal(flow.send('next').state.phase.kind, 'asking');
  });
});

test('picking the host stands for Next only when a returning visitor has nothing else to give', () => {
  const goesOn = (options, match = {}) => goesOnWithHost(recognised(sampleForm(options), match).state);
  const [photo, fields] = ['required', [sampleField('car')]];
  assert.equal(goesOn({ photo }), true);
  assert.equal(goesOn({ photo, host: 'required', fields }, { maskedFieldIds: ['car'] }), true);
  assert.equal(goesOn({ photo, fields }), false, 'a question is blank');
  assert.equal(goesOn({}), false, 'it would sign them in');
  assert.equal(goesOnWithHost(drive(sampleForm({ photo })).type({ name: 'Ana' }).state), false);
});

test('at the desk the watchlist comes before a check-only answer, which is still not sent', () => {
  const draft = {
    ...EMPTY_DRAFT,
    person: { ...EMPTY_DRAFT.person, name: 'Sam Reed' },
    answers: { fever: 'Yes' },
  };
  const sent = (blocked) => {
    const context = { language: 'en', newId: () => 'id', isBlocked: () => blocked };
    const { outcome, person, answers } = arrivalAtDesk(
      sampleForm({ fields: screeningFields }),
      'GB',
      draft,
      context,
    );
    return [outcome, person?.name, answers];
  };
  assert.deepEqual(sent(true), ['held', 'Sam Reed', {}]);
  assert.deepEqual(sent(false), ['denied', undefined, {}]);
});
