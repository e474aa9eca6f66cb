import { expect, test } from 'vitest';
import { getDisplayHost, getLinkLabel, parseHttpsUrl } from './links.js';
import { getSocialHandle } from './socialLinks.js';
import { getSocialKind } from './socialNetworks.js';

test.each([
  ['instagram.com/club', 'https://instagram.com/club'],
  [' HTTPS://www.youtube.com/@club ', 'https://www.youtube.com/@club'],
  ['club.example:8443/entry', 'https://club.example:8443/entry'],
  ['club.example,', 'https://club.example/'],
  ['www.club.example;', 'https://www.club.example/'],
  ['club.example/register.', 'https://club.example/register'],
  ['biķernieki.example', 'https://xn--biernieki-mrb.example/'],
  [
    'https://l.facebook.com/l.php?u=https%3A%2F%2Fclub.example%2Fregister&h=AT1',
    'https://club.example/register',
  ],
  ['https://www.google.com/url?q=https://club.example/&sa=D', 'https://club.example/'],
])('normalizes %j', (text, expectedUrl) => {
  expect(parseHttpsUrl(text)).toBe(expectedUrl);
});

test.each([
  'http://club.example',
  'javascript:alert(1)',
  'https://exa mple.lv',
  'https://',
  'club',
  'info@club.example',
  '@club.example',
  '20000000',
  'club.example,other.example',
  'https://l.facebook.com/l.php?u=javascript:alert(1)',
])('rejects %j', text => {
  expect(parseHttpsUrl(text)).toBeNull();
});

test.each([
  ['https://m.facebook.com/daugava.moto', 'facebook', 'daugava.moto'],
  ['https://www.facebook.com/groups/r%C4%ABga', 'facebook', 'rīga'],
  ['https://www.facebook.com/profile.php?id=1', 'facebook', null],
  ['https://facebook.com/pg/motoclub/about', 'facebook', 'motoclub'],
  ['https://facebook.com/events/123', 'facebook', null],
  ['https://wa.me/qr/AB12', 'whatsapp', null],
  ['https://tiktok.com/t/ZT1', 'tiktok', null],
  ['https://instagram.com/club/?igsh=1', 'instagram', '@club'],
  ['https://www.youtube.com/@club', 'youtube', '@club'],
  ['https://www.youtube.com/channel/UC123', 'youtube', null],
  ['https://www.tiktok.com/@club', 'tiktok', '@club'],
  ['https://twitter.com/club', 'x', '@club'],
  ['https://t.me/club', 'telegram', '@club'],
  ['https://wa.me/37121234567', 'whatsapp', '+37121234567'],
  ['https://chat.whatsapp.com/AbC', 'whatsapp', null],
  ['https://facebook.com.example.org/x', 'other', null],
  ['https://www.notx.com/club', 'other', null],
])('recognizes %s as %s with the handle %s', (url, expectedKind, expectedHandle) => {
  const kind = getSocialKind(url);
  expect([kind, getSocialHandle({ kind, url })]).toEqual([expectedKind, expectedHandle]);
});

test('an international host is shown as typed', () => {
  expect(getDisplayHost(parseHttpsUrl('biķernieki.example'))).toBe('biķernieki.example');
});

test('a host that mixes Cyrillic and Latin letters is shown in its ASCII form', () => {
  expect(getDisplayHost(parseHttpsUrl('\u0441lub.example'))).toMatch(/^xn--/);
});

test('links that share a host are labelled with their paths', () => {
  const urls = ['club.example/600', 'www.club.example/1000', 'other.example/a'].map(parseHttpsUrl);
  expect(urls.map(url => getLinkLabel(url, urls))).toEqual([
    'club.example/600',
    'club.example/1000',
    'other.example',
  ]);
});
