import { screen } from '@testing-library/react-native';
import {
  expectText,
  fillField,
  listCalls,
  PNG_FILE,
  pressButton,
  pressRole,
  setPickedImage,
  submitForReview,
} from '../../../test/actions.js';
import { launchApp, network, platform, seeder, synchronizeApp } from '../../../test/fixture.js';

let organizer;
let member;

beforeEach(async () => {
  organizer = await seeder.publishOrganizer({ country: 'LV', socials: [{ url: 't.me/club' }] });
  member = await seeder.signInContributor({ organizerId: organizer.id });
});

async function openEditor() {
  await launchApp({ session: member, link: `organizers/${organizer.id}` });
  await pressButton('Edit');
  await screen.findByLabelText('Name');
}

async function submitPage() {
  await pressButton('Preview');
  return (await submitForReview()).payload;
}

const submitEdit = changes =>
  seeder.callApi(member, `PUT /organizers/${organizer.id}`, { ...organizer, ...changes });

test('submits normalized fields, without removed or blank links', async () => {
  await openEditor();
  await fillField('Phone', '2123 4567');
  await pressRole('radio', 'Description: Lietuvių');
  await fillField('Description (Lietuvių)', 'Treniruotės');
  await pressButton('Remove link 1');
  await pressButton('Add link');
  await pressButton('Add link');
  await fillField('Link 2', 'instagram.com/club');

  expect(await submitPage()).toMatchObject({
    phone: '+37121234567',
    description: { lt: 'Treniruotės' },
    socials: [{ kind: 'instagram', url: 'https://instagram.com/club' }],
    baseRevision: 0,
  });
});

test('previews the page before submitting', async () => {
  await openEditor();
  await fillField('Phone', '00371 21234567');
  await pressButton('Preview');
  await expectText('+371 21 234 567');
});

test('the published page is unchanged after submitting', async () => {
  await openEditor();
  await fillField('Name', 'Renamed');
  await submitPage();
  await expectText('Daugava Moto Club');
});

test.each([
  ['Phone', 'call me', /^Enter a phone number/],
  ['Link 1', 'http://club.example', /^Enter an https address/],
  ['Name', '  ', /^This is required/],
])('%s rejects %j at the field', async (label, text, expectedMessage) => {
  await openEditor();
  await fillField(label, text);
  await pressButton('Preview');
  await expectText(expectedMessage);
});

test('continues a pending edit', async () => {
  await submitEdit({ name: 'Renamed' });
  await openEditor();
  await expectText('Waiting for review');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

test('shows the reason for a rejection', async () => {
  await seeder.rejectSubmission(await submitEdit({ name: 'Renamed' }), 'Use the registered name');
  await openEditor();
  await expectText('Use the registered name');
});

test('starts from the published page when the open edit is outdated', async () => {
  await submitEdit({ name: 'Outdated' });
  await seeder.editOrganizer(organizer, { name: 'Newer' });
  await openEditor();
  expect(await submitPage()).toMatchObject({ name: 'Newer', baseRevision: 1 });
});

describe('with an outdated cache and a slow network', () => {
  let releaseResponses;

  async function receiveNewerPage() {
    releaseResponses();
    await screen.findByDisplayValue('newer@club.example');
  }

  beforeEach(async () => {
    await openEditor();
    await synchronizeApp();
    await seeder.editOrganizer(organizer, { email: 'newer@club.example' });
    releaseResponses = network.holdResponses(/^GET/);
    await openEditor();
  });

  test('opens with the cached page', () => {
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  test('submits the newer revision together with what was typed before it arrived', async () => {
    await fillField('Name', 'Renamed');
    await receiveNewerPage();
    expect(await submitPage()).toMatchObject({
      name: 'Renamed',
      email: 'newer@club.example',
      baseRevision: 1,
    });
  });

  test('keeps text typed in a language that is no longer selected', async () => {
    await fillField('Description (English)', 'Track days');
    await pressRole('radio', 'Description: Lietuvių');
    await receiveNewerPage();
    expect((await submitPage()).description).toEqual({ en: 'Track days' });
  });

  test('keeps a removed link removed', async () => {
    await pressButton('Remove link 1');
    await receiveNewerPage();
    expect((await submitPage()).socials).toEqual([]);
  });

  test('still asks before discarding what was typed', async () => {
    await fillField('Name', 'Renamed');
    await receiveNewerPage();
    await pressButton('Back');
    await expectText('Discard your changes?');
  });
});

describe('logo', () => {
  test('is cropped square, uploaded and submitted', async () => {
    setPickedImage();
    await openEditor();
    await pressButton('Choose logo');
    await screen.findByLabelText('Remove logo');
    expect((await submitPage()).logoPath).toMatch(/^\/files\//);
    expect(listCalls('imagePicker')).toEqual(['square crop']);
  });

  test('can be removed', async () => {
    await seeder.editOrganizer(organizer, {
      logoPath: await seeder.uploadLogo(seeder.moderator, organizer, PNG_FILE),
    });
    await openEditor();
    await pressButton('Remove logo');
    expect((await submitPage()).logoPath).toBeNull();
  });

  test('explains denied photo access', async () => {
    platform.imagePicker.result = { status: 'denied' };
    await openEditor();
    await pressButton('Choose logo');
    await expectText(/no access to your photos/);
  });
});
