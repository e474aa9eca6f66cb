import { expect, test } from 'vitest';
import { getSocialHandle, getSocialKind, parseHttpsUrl } from './links.js';

test.each([
  ['instagram.com/club', 'https://instagram.com/club'],
  [' HTTPS://www.youtube.com/@club ', 'https://www.youtube.com/@club'],
  ['club.example:8443/entry', 'https://club.example:8443/entry'],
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
])('rejects %j', text => {
  expect(parseHttpsUrl(text)).toBeNull();
});

test.each([
  ['https://m.facebook.com/daugava.moto', 'facebook', 'daugava.moto'],
  ['https://www.facebook.com/groups/r%C4%ABga', 'facebook', 'rīga'],
  ['https://www.facebook.com/profile.php?id=1', 'facebook', 'facebook.com'],
  ['https://instagram.com/club/?igsh=1', 'instagram', '@club'],
  ['https://www.youtube.com/@club', 'youtube', '@club'],
  ['https://www.youtube.com/channel/UC123', 'youtube', 'youtube.com'],
  ['https://www.tiktok.com/@club', 'tiktok', '@club'],
  ['https://twitter.com/club', 'x', '@club'],
  ['https://t.me/club', 'telegram', '@club'],
  ['https://wa.me/37121234567', 'whatsapp', '+37121234567'],
  ['https://chat.whatsapp.com/AbC', 'whatsapp', 'chat.whatsapp.com'],
  ['https://facebook.com.example.org/x', 'other', 'facebook.com.example.org'],
  ['https://www.notx.com/club', 'other', 'notx.com'],
])('recognizes %s as %s with the handle %s', (url, expectedKind, expectedHandle) => {
  const kind = getSocialKind(url);
  expect([kind, getSocialHandle({ kind, url })]).toEqual([expectedKind, expectedHandle]);
});
