import { expect, test } from '../support/index.ts';
import {
  button,
  choose,
  dialog,
  LOGO,
  look,
  pick,
  preview,
  save,
  textbox,
  toggle,
  upload,
} from './controls.ts';

const MP4_HEADER = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp41', 'latin1');

test('a visitor type built in the console is what a paired kiosk asks', async ({
  consolePage: page,
  kioskPage: kiosk,
  site,
}) => {
  await site.api.post('fields', { label: 'Car registration' });
  const depot = await site.api.post<any>('buildings', { name: 'Harbour Depot', timezone: 'Europe/London' });
  await page.goto(`/admin/visitor-types?building=${site.building.id}`);
  await button(page, 'Add visitor type').click();
  await textbox(page, 'Name').fill('Contractor');
  await page.getByRole('button', { name: /^Translations/ }).click();
  await textbox(page, 'Name (Español)').fill('Contratista');
  await look(page, 'type-translations');
  await expect(textbox(preview(page), 'Phone')).toBeVisible();
  for (const detail of ['Phone', 'E-mail', 'Host']) await pick(page, detail, 'Off');
  await expect(textbox(preview(page), 'Phone')).toBeHidden();

  await choose(page, 'Add a field', 'Car registration');
  await button(page, 'New field').click();
  const field = dialog(page, 'New field');
  await textbox(field, 'Question').fill('Hot work today?');
  await choose(page, 'Kind of answer', 'Radio buttons');
  await textbox(field, 'Option 1').fill('No');
  await textbox(field, 'Option 2').fill('Yes');
  await choose(page, 'If option 2 is picked', 'Hold for reception');
  await textbox(field, 'Message for option 2').fill('Reception will bring your permit.');
  await look(page, 'type-new-field');
  await button(field, 'Save').click();
  await button(page, 'Move Hot work today? up').click();
  await expect(preview(page).getByRole('radiogroup', { name: 'Hot work today?' })).toBeVisible();

  await button(page, 'New agreement').click();
  const agreement = dialog(page, 'New agreement');
  await textbox(agreement, 'Title').fill('Site rules');
  await textbox(agreement, 'Text').fill('Wear a hard hat.');
  await button(agreement, 'Save').click();
  await expect(button(page, 'Remove Site rules')).toBeVisible();
  await look(page, 'type-steps');

  await choose(page, 'When', 'After a number of hours');
  await textbox(page, 'Hours after sign-in').fill('1000');
  await button(page, 'Save').click();
  await expect(page.getByText('Must be a whole number from 1 to 720')).toBeVisible();
  await textbox(page, 'Hours after sign-in').fill('10');
  await save(page);

  await button(page, 'Add express button').click();
  const express = dialog(page, 'New express button');
  await textbox(express, 'Label').fill('Delivery');
  await textbox(express, 'Who to tell').fill('hana');
  await express.getByRole('button', { name: /^Hana Lee/ }).click();
  await expect(button(express, 'Remove Hana Lee')).toBeVisible();
  await look(page, 'type-express');
  await button(express, 'Save').click();
  await expect(page.getByText('Tells 1 person')).toBeVisible();
  await choose(page, 'Copy to', 'Harbour Depot');
  await button(page, 'Copy').click();
  await expect(page.getByText('Copied Contractor to Harbour Depot')).toBeVisible();
  await look(page, 'type-end');
  expect(await site.api.list(`visitor-types?buildingId=${depot.id}`)).toMatchObject([
    { name: 'Contractor', autoSignOut: 'hours', autoSignOutHours: 10 },
  ]);
  expect(await site.api.list(`express-buttons?buildingId=${depot.id}`)).toMatchObject([
    { label: 'Delivery', notifyUserIds: [site.host.id] },
  ]);

  const offered = kiosk.getByRole('button', { name: /^(Guest|Contractor)$/ });
  await expect(offered).toHaveText(['Guest', 'Contractor']);
  await button(page, 'Close editor').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Contractor up').click();
  await look(page, 'type-order');
  await button(page, 'Save').click();
  await expect(offered).toHaveText(['Contractor', 'Guest']);
  await look(page, 'types');

  await page.goto(`/admin/visitor-types?building=${site.building.id}&id=${site.visitorType.id}`);
  await pick(page, 'Photo', 'Required');
  await save(page);
  await page.reload();
  await expect(
    page.getByRole('radiogroup', { name: 'Photo' }).getByRole('radio', { name: 'Required' }),
  ).toBeChecked();

  await kiosk.getByRole('radio', { name: 'Español' }).click();
  await expect(button(kiosk, 'Contratista')).toBeVisible();
  await kiosk.getByRole('radio', { name: 'English' }).click();
  await button(kiosk, 'Contractor').click();
  await textbox(kiosk, 'Full name').fill('Ana Costa');
  await expect(kiosk.getByText(/^(Hot work today\?|Car registration)$/)).toHaveText([
    'Hot work today?',
    'Car registration',
  ]);
  await pick(kiosk, 'Hot work today?', 'Yes');
  await button(kiosk, 'Next').click();
  await expect(kiosk.getByText('Wear a hard hat.')).toBeVisible();
  await kiosk.getByRole('checkbox', { name: /^I agree/ }).click();
  await button(kiosk, 'Sign in').click();
  await expect(kiosk.getByText('Reception will bring your permit.')).toBeVisible();
});

test('a denying option turns check-only on, and keeps its rule and translation when it moves', async ({
  consolePage: page,
  site,
}) => {
  await page.goto('/admin/fields?id=new');
  await textbox(page, 'Question').fill('Do you have a fever?');
  await choose(page, 'Kind of answer', 'Radio buttons');
  await textbox(page, 'Option 1').fill('Yes');
  await textbox(page, 'Option 2').fill('Yes');
  await choose(page, 'If option 1 is picked', 'Deny entry');
  await expect(toggle(page, 'Check only')).toBeChecked();
  await textbox(page, 'Message for option 1').fill('Please come back when you are well.');
  await button(page, 'Save').click();
  await expect(page.getByText('Must not hold an option twice')).toBeVisible();
  await textbox(page, 'Option 2').fill('No');
  await expect(page.getByText('Must not hold an option twice')).toBeHidden();
  await pick(preview(page), 'Do you have a fever?', 'Yes');
  await expect(preview(page)).toContainText('Please come back when you are well.');
  await look(page, 'field');

  await page.getByRole('button', { name: /^Translations/ }).click();
  await choose(page, 'Translate into', 'Deutsch');
  await textbox(page, 'Option 1 (Deutsch)').fill('Ja');
  await button(page, 'Move option 1 down').click();
  await choose(page, 'Preview language', 'Deutsch');
  await expect(preview(page).getByRole('radio')).toHaveText(['No', 'Ja']);
  await save(page);
  const [field] = await site.api.list<any>('fields');
  expect(field).toMatchObject({
    options: ['No', 'Yes'],
    required: true,
    checkOnly: true,
    askEveryVisit: true,
    rules: [{ option: 'Yes', action: 'deny', message: 'Please come back when you are well.' }],
    translations: { de: { options: ['', 'Ja'] } },
  });
  await button(page, 'Close editor').click();
  await look(page, 'fields');
});

test('an agreement takes only fitting files, and its earlier versions stay readable', async ({
  consolePage: page,
  site,
}) => {
  await site.api.post('agreements', { title: 'Site rules', body: 'Wear a hard hat.' });
  await page.goto('/admin/agreements');
  await expect(button(page, 'Site rules')).toBeVisible();
  await look(page, 'agreements');
  await button(page, 'Site rules').click();
  await textbox(page, 'Text').fill('Wear a hard hat and boots.');
  await expect(page.getByText(/will be asked to sign again/)).toBeVisible();

  await upload(page, 'Upload diagram', 'plan.png', Buffer.from('not a picture'));
  await expect(page.getByText(/^The file must be/)).toBeVisible();
  await upload(page, 'Upload diagram', 'plan.png', Buffer.alloc(10 * 2 ** 20 + 1));
  await expect(page.getByText('plan.png is larger than 10 MB')).toBeVisible();
  await upload(page, 'Upload video', 'tour.mp4', LOGO);
  await expect(page.getByText('tour.mp4 is a picture')).toBeVisible();
  await upload(page, 'Upload diagram', 'plan.svg', LOGO);
  await expect(button(page, 'Replace diagram')).toBeVisible();
  await textbox(page, 'Or the address of a video file').fill('tour.mp4');
  await button(page, 'Save as version 2').click();
  await expect(page.getByText(/^Must be an uploaded video/)).toBeVisible();
  await look(page, 'agreement');
  await textbox(page, 'Or the address of a video file').clear();
  await upload(page, 'Upload video', 'tour.mp4', MP4_HEADER);
  await expect(button(page, 'Replace video')).toBeVisible();
  await save(page, 'Save as version 2');
  expect(await site.api.list('agreements')).toMatchObject([
    {
      version: 2,
      body: 'Wear a hard hat and boots.',
      videoUrl: expect.stringMatching(/^\/media\/.*\.mp4$/),
      diagramUrl: expect.stringMatching(/^\/media\//),
    },
  ]);

  await page.getByRole('button', { name: /^Version 1/ }).click();
  await expect(dialog(page, 'Version 1').getByText('Wear a hard hat.')).toBeVisible();
  await look(page, 'agreement-version');
});
