import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  expectTexts,
  expectValue,
  fillField,
  listCalls,
  listReviewItems,
  PNG_FILE,
  pressButton,
  pressRole,
  selectOption,
  setPickedImage,
  submitForReview,
} from '../../../test/actions.js';
import {
  launchApp,
  platform,
  publishManagedOrganizer,
  seeder,
  synchronizeApp,
} from '../../../test/fixture.js';

let organizer;
let member;

beforeEach(async () => {
  ({ organizer, member } = await publishManagedOrganizer({
    country: 'LV',
    socials: [{ url: 't.me/club' }],
  }));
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
  await pressButton('Remove: Link 1');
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
  ['Link 1', 'moto club', /^Enter the account name/],
  ['Name', 'x'.repeat(121), 'Use at most 120 characters'],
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

test('a pending edit keeps its text after the page has changed', async () => {
  await submitEdit({ name: 'Renamed' });
  await seeder.editOrganizer(organizer, { email: 'newer@club.example' });
  await openEditor();
  await expectValue('Name', 'Renamed');
});

test('a social link can be a network and a handle', async () => {
  await openEditor();
  await selectOption('Link 1, Network', 'Instagram');
  await fillField('Link 1', 'zaibo.moto');
  expect((await submitPage()).socials).toEqual([
    { kind: 'instagram', url: 'https://www.instagram.com/zaibo.moto' },
  ]);
});

describe('a person to contact', () => {
  beforeEach(async () => {
    await openEditor();
    await pressButton('Add person');
    await selectOption('Person 1, Role', 'Timing');
    await fillField('Person 1, Name', 'Timing office');
  });

  test("is submitted with a phone number of the page's country", async () => {
    await fillField('Person 1, Phone', '2123 4567');
    expect((await submitPage()).contacts).toEqual([
      { role: 'timing', name: 'Timing office', phone: '+37121234567', email: null },
    ]);
  });

  test('needs a phone number or an email address', async () => {
    await pressButton('Preview');
    await expectText('Enter a phone number or an email address');
  });

  test('loses that error when an email address is entered', async () => {
    await pressButton('Preview');
    await expectText('Check the marked fields');
    await fillField('Person 1, Email', 'timing@club.example');
    await expectNoText('Check the marked fields');
  });
});

test('the name of another page is refused, and that page is offered', async () => {
  await openEditor();
  await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
  await fillField('Name', 'zaibo trasa');
  await pressButton('Preview');
  await pressButton('Submit');
  await expectTexts(/^(This name|Žaibo)/, ['This name already exists', 'Žaibo Trasa']);
});

describe('when a colleague changes the page while the editor is open', () => {
  async function receiveChanges(changes = { email: 'newer@club.example' }) {
    await seeder.editOrganizer(organizer, changes);
    await synchronizeApp();
  }

  beforeEach(openEditor);

  test('an untouched form follows the page', async () => {
    await receiveChanges();
    await expectValue('Email', 'newer@club.example');
  });

  test('changes to different fields both survive', async () => {
    await fillField('Name', 'Renamed');
    await receiveChanges();
    await submitPage();
    await seeder.approveSubmission((await listReviewItems())[0]);
    expect(await seeder.getOrganizer(organizer.id)).toMatchObject({
      name: 'Renamed',
      email: 'newer@club.example',
    });
  });

  test('changes to the same list are shown as a conflict', async () => {
    await pressButton('Remove: Link 1');
    await receiveChanges({ socials: [{ url: 'x.com/club' }] });
    await pressButton('Preview');
    await pressButton('Submit');
    await expectTexts(/^(Published now|https)/, [
      'Published now: Social links',
      'https://x.com/club',
    ]);
  });

  test('it still asks before discarding what was typed', async () => {
    await fillField('Name', 'Renamed');
    await receiveChanges();
    await pressButton('Back');
    await expectText('Discard your changes?');
  });
});

describe('logo', () => {
  test('is picked as a logo, uploaded and submitted', async () => {
    setPickedImage();
    await openEditor();
    await pressButton('Choose logo');
    await screen.findByLabelText('Remove logo');
    expect((await submitPage()).logoPath).toMatch(/^\/files\//);
    expect(listCalls('imagePicker')).toEqual(['logo']);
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
