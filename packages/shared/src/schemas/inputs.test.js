import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { validateInput } from '../validateInput.js';
import { eventDraftInputSchema } from './eventInputs.js';
import { organizerInputSchema } from './organizers.js';

const listIssues = (schema, input) =>
  Object.entries(validateInput(schema, input).fieldErrors).map(entry => entry.join(': '));

describe('price', () => {
  const buildDraft = priceAmount => ({ title: { en: 'Round 1' }, priceAmount });

  test.each([
    ['95,50', 95.5],
    ['95.5', 95.5],
    [95.5, 95.5],
    ['1 200', 1200],
    ['0', 0],
    ['', null],
  ])('parses %j as %j', (priceAmount, expectedAmount) => {
    expect(eventDraftInputSchema.parse(buildDraft(priceAmount)).priceAmount).toBe(expectedAmount);
  });

  test.each(['-1', -1, '1,200', 95.555, 'free', 1e21])('rejects %j', priceAmount => {
    expect(listIssues(eventDraftInputSchema, buildDraft(priceAmount))).toEqual([
      'priceAmount: invalidPrice',
    ]);
  });
});

describe('organizer', () => {
  const buildOrganizer = fields => ({ name: 'Club', country: 'LV', ...fields });

  test.each([
    ['2123 4567', '+37121234567'],
    ['00371 21234567', '+37121234567'],
    ['+370 (612) 34-567', '+37061234567'],
    ['+372 500 0000', '+3725000000'],
  ])('stores the phone number %j as %s', (phone, expectedPhone) => {
    expect(organizerInputSchema.parse(buildOrganizer({ phone })).phone).toBe(expectedPhone);
  });

  test.each([
    [{ phone: 'call me' }, 'phone: invalidPhone'],
    [{ name: '   ' }, 'name: required'],
    [{ name: 'a\0b' }, 'name: invalidCharacter'],
    [{ name: '\ud800' }, 'name: invalidCharacter'],
    [{ name: 'a'.repeat(121) }, 'name: tooLong'],
    [{ email: 'info@club' }, 'email: invalidEmail'],
    [{ socials: [{ url: 'http://club.example' }] }, 'socials.0.url: httpsRequired'],
  ])('rejects %j with %s', (fields, expectedIssue) => {
    expect(listIssues(organizerInputSchema, buildOrganizer(fields))).toEqual([expectedIssue]);
  });

  test('omits blank translations', () => {
    const input = buildOrganizer({ description: { en: 'One\r\nTwo', lv: ' ' } });
    expect(organizerInputSchema.parse(input).description).toEqual({ en: 'One\nTwo' });
  });

  test('parsing the output again does not change it', () => {
    const inputArbitrary = fc.record({
      name: fc.string({ unit: 'grapheme', minLength: 1 }),
      description: fc.record({ lt: fc.string({ unit: 'grapheme' }) }),
      socials: fc.array(fc.record({ url: fc.webUrl({ validSchemes: ['https'] }) })),
    });
    fc.assert(
      fc.property(inputArbitrary, input => {
        const result = organizerInputSchema.safeParse(input);
        fc.pre(result.success);
        expect(organizerInputSchema.parse(result.data)).toEqual(result.data);
      }),
    );
  });
});
