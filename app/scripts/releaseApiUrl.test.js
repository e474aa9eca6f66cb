import { describe, expect, it } from 'vitest';
import { assertReleaseApiUrl } from './releaseApiUrl.cjs';

describe('assertReleaseApiUrl', () => {
  it.each(['https://amberlap.example', 'https://amberlap.example:8443/'])('accepts %s', apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  });

  it.each([
    undefined,
    '',
    'amberlap.example',
    'http://amberlap.example',
    'https://amberlap.example/api',
  ])('rejects %j', apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https origin',
    );
  });
});
