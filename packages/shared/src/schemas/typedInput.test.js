import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cleanText,
  codeVerificationInputSchema,
  createLapTimeInputSchema,
  createSearchMatcher,
  emailField,
  eventDraftInputSchema,
  eventInputSchema,
  foldText,
  formatEmail,
  getMailtoUrl,
  httpsUrlField,
  isSameName,
  localizedDescriptionField,
  nameField,
  organizerInputSchema,
  parseLapTime,
  splitCoordinatePair,
  trackInputSchema,
  validateInput,
} from '../index.js';

const parseOrganizer = fields => validateInput(organizerInputSchema, { name: 'Club', ...fields });

const parseDraft = fields =>
  validateInput(eventDraftInputSchema, { title: { en: 'A' }, ...fields });

describe('invisible characters', () => {
  test('are removed from a link', () => {
    expect(httpsUrlField.parse('https://club.example/register\u200b')).toBe(
      'https://club.example/register',
    );
  });

  test('are removed from an email address', () => {
    expect(emailField.parse('\u200einfo@\u200eclub.test')).toBe('info@club.test');
  });

  test('are removed from a phone number', () => {
    expect(parseOrganizer({ phone: '\u202a+371 2123\u200e4567\u202c' }).data.phone).toBe(
      '+37121234567',
    );
  });

  test('are removed from a price', () => {
    expect(parseDraft({ priceAmount: '\u200e1\u200e20' }).data.priceAmount).toBe(120);
  });

  test('are removed from a code', () => {
    const input = { email: 'a@club.test', code: '\u200e123\u200e456' };
    expect(codeVerificationInputSchema.parse(input).code).toBe('123456');
  });

  test('are removed from a lap time', () => {
    expect(parseLapTime('\u200e1:32.450')).toEqual({ timeMs: 92_450 });
  });

  test.each(['\u200b', '\u00ad', '\u3164', '\u2800', '\u200d\ufe0f'])(
    'alone are a missing name: %j',
    name => {
      expect(parseOrganizer({ name }).fieldErrors).toEqual({ name: 'required' });
    },
  );

  test.each(['👩‍🔧', '🏳️‍🌈', '👩🏽‍🔧', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'])('survive inside the emoji %s', emoji => {
    expect(nameField.parse(`Team ${emoji}`)).toBe(`Team ${emoji}`);
  });

  test('are gone after one pass', () => {
    const unit = fc.constantFrom('a', ' ', '\u0304', '\u200d', '\ufe0f', '\u3164', '\r', '🏁', '1');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(cleanText(cleanText(text))).toBe(cleanText(text));
      }),
    );
  });
});

test.each(['a\vb', 'a\u2028b', 'a\u0085b', 'a\r\nb'])('the information %j has two lines', en => {
  expect(localizedDescriptionField.parse({ en })).toEqual({ en: 'a\nb' });
});

describe('email address', () => {
  test.each([
    ['r&d@example.test', 'r&d@example.test'],
    ['Info@Biķernieki.test', 'info@xn--biernieki-mrb.test'],
    ['info@xn--biernieki-mrb.test', 'info@xn--biernieki-mrb.test'],
    ['mailto:info@club.test,', 'info@club.test'],
  ])('%s is stored as %s', (text, expectedEmail) => {
    expect(emailField.parse(text)).toBe(expectedEmail);
  });

  test.each(['a@club.test, b@club.test', 'a b@club.test', 'a..b@club.test', 'a@club'])(
    '%s is rejected',
    email => {
      expect(parseOrganizer({ email }).fieldErrors).toEqual({ email: 'invalidEmail' });
    },
  );

  test('is shown with its Unicode domain', () => {
    expect(formatEmail('info@xn--biernieki-mrb.test')).toBe('info@biķernieki.test');
  });

  test('cannot add a header to its mailto link', () => {
    expect(getMailtoUrl('a?bcc=b&c@club.test')).toBe('mailto:a%3Fbcc%3Db%26c@club.test');
  });
});

describe('social link', () => {
  test.each([
    [{ url: 'http://www.facebook.com/motoclub' }, 'facebook', 'https://www.facebook.com/motoclub'],
    [{ kind: 'instagram', url: '@zaibomoto' }, 'instagram', 'https://www.instagram.com/zaibomoto'],
    [{ kind: 'tiktok', url: 'zaibo.moto' }, 'tiktok', 'https://www.tiktok.com/@zaibo.moto'],
    [{ kind: 'whatsapp', url: '+371 21 234 567' }, 'whatsapp', 'https://wa.me/37121234567'],
    [{ kind: 'x', url: 't.me/club' }, 'telegram', 'https://t.me/club'],
    [{ url: 'forum.club.example' }, 'other', 'https://forum.club.example/'],
    [{ kind: 'other', url: 'zaibo.moto' }, 'other', 'https://zaibo.moto/'],
  ])('%j is stored as a %s link', (social, kind, url) => {
    expect(parseOrganizer({ socials: [social] }).data.socials).toEqual([{ kind, url }]);
  });

  test.each([
    [{ url: '@zaibomoto' }, 'networkRequired'],
    [{ url: 'zaibo.moto' }, 'networkRequired'],
    [{ kind: 'instagram', url: 'Zaibo Moto' }, 'invalidHandle'],
  ])('%j gives %s', (social, errorCode) => {
    expect(parseOrganizer({ socials: [social] }).fieldErrors).toEqual({
      'socials.0.url': errorCode,
    });
  });
});

describe('phone number', () => {
  test.each([
    ['+372 512 3456/7', 'onePhoneOnly'],
    ['+372 512 3456-7', 'onePhoneOnly'],
    ['+371 21234567, +371 21234568', 'onePhoneOnly'],
    ['+371 21234567 or 21234568', 'onePhoneOnly'],
    ['2123 4567', 'callingCodeRequired'],
  ])('%s gives %s', (phone, errorCode) => {
    expect(parseOrganizer({ phone }).fieldErrors).toEqual({ phone: errorCode });
  });

  test('is reported together with the errors of other fields', () => {
    const contacts = [{ role: 'press', phone: '12/3' }, { role: null }];
    expect(
      parseOrganizer({ name: '', email: 'x', phone: '2123 4567', contacts }).fieldErrors,
    ).toEqual({
      name: 'required',
      email: 'invalidEmail',
      phone: 'callingCodeRequired',
      'contacts.0.phone': 'onePhoneOnly',
      'contacts.1.role': 'required',
      'contacts.1.phone': 'phoneOrEmailRequired',
    });
  });

  test("of a contact person belongs to the organizer's country", () => {
    const contacts = [{ role: 'entries', phone: '2123 4567' }];
    expect(parseOrganizer({ country: 'LV', contacts }).data.contacts[0].phone).toBe('+37121234567');
  });
});

describe('price', () => {
  test.each([
    ['120,-', 120],
    ['120 €', 120],
    ['€120', 120],
    ['120 EUR', 120],
    ['1 200,50 €', 1200.5],
    ['1.200,50', 1200.5],
  ])('%s is %d', (priceAmount, expectedAmount) => {
    expect(parseDraft({ priceAmount }).data.priceAmount).toBe(expectedAmount);
  });

  test('in euros is refused when the currency is another', () => {
    expect(parseDraft({ priceAmount: '120 €', priceCurrency: 'PLN' }).fieldErrors).toEqual({
      priceAmount: 'currencyMismatch',
    });
  });
});

test('an end before the start is reported while other fields are missing', () => {
  const schedule = { start: '2027-06-20T07:00:00Z', end: '2027-06-12T07:00:00Z' };
  expect(validateInput(eventInputSchema, schedule).fieldErrors).toMatchObject({
    title: 'required',
    end: 'endBeforeStart',
  });
});

describe('search', () => {
  test.each([
    ['amk', 'A.M.K. Racing'],
    ['rider’s', "Rider's Club"],
    ['baltic', '𝐁𝐚𝐥𝐭𝐢𝐜 𝐑𝐚𝐜𝐢𝐧𝐠'],
    ['moto-akademija', 'Moto–Akadēmija'],
    ['trasa zaibo', 'Žaibo Trasa'],
    ['slomczyn', 'Tor Słomczyn'],
  ])('for %s finds %s', (query, name) => {
    expect(createSearchMatcher(query)(foldText(name))).toBe(true);
  });

  test('requires every word', () => {
    expect(createSearchMatcher('amber trophy')(foldText('Amber Cup'))).toBe(false);
  });
});

test('two names without letters are not duplicates', () => {
  expect(isSameName('🏁', '🏍')).toBe(false);
});

describe('track', () => {
  test.each(['1,477', '1 477', '1.477', '1477 m', '1,477 km', 1477])(
    'length %s is 1477 m',
    text => {
      expect(trackInputSchema.shape.lengthM.parse(text)).toBe(1477);
    },
  );

  test('length 3.6 is refused, because it has no unit', () => {
    expect(validateInput(trackInputSchema, { lengthM: '3.6' }).fieldErrors.lengthM).toBe(
      'invalidLength',
    );
  });

  test.each([
    ['56.96497, 24.22905', { lat: '56.96497', lng: '24.22905' }],
    ['56,96497 24,22905', { lat: '56,96497', lng: '24,22905' }],
    ['56,96497', null],
  ])('coordinates %s split into %j', (text, expectedPair) => {
    expect(splitCoordinatePair(text)).toEqual(expectedPair);
  });
});

test('a lap date in 1900 is refused', () => {
  const { fieldErrors } = validateInput(createLapTimeInputSchema('2027-06-01'), {
    setOn: '1900-01-01',
  });
  expect(fieldErrors.setOn).toBe('earlyDate');
});
