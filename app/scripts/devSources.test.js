import { describe, expect, it } from 'vitest';
import { assertNoDevSources } from './devSources.js';

function buildSourceMap(...sources) {
  return { sources: ['__prelude__', '/app/index.js', ...sources] };
}

describe('assertNoDevSources', () => {
  it('names every source from dev/', () => {
    const sourceMap = buildSourceMap(
      '/dev/logins.js',
      '/app/src/App.jsx',
      '/dev/standIns/links.js',
    );

    expect(() => assertNoDevSources(sourceMap)).toThrow('/dev/logins.js, /dev/standIns/links.js');
  });

  it.each([
    '/packages/shared/src/index.js',
    '/node_modules/library/dev/index.js',
    '/devices/index.js',
  ])('accepts %s', source => {
    expect(() => assertNoDevSources(buildSourceMap(source))).not.toThrow();
  });

  it('rejects sources that are not relative to the workspace root', () => {
    const sourceMap = { sources: ['/index.js', '/../dev/logins.js'] };

    expect(() => assertNoDevSources(sourceMap)).toThrow('relative to the workspace root');
  });
});
