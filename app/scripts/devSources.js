const ENTRY_SOURCE = '/app/index.js';

export function assertNoDevSources({ sources }) {
  // With another path format, the filter below would match nothing and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`sources must be relative to the workspace root and include ${ENTRY_SOURCE}`);
  }

  const devSources = sources.filter(source => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`A release bundle must not contain files from dev/: ${devSources.join(', ')}`);
  }
}
