/** A system permission. The first request resolves to `promptAnswer`; later ones do not prompt. */
export function createFakePermission() {
  const permission = {
    status: 'undetermined',
    promptAnswer: 'granted',
    get: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
      return permission.status;
    },
  };
  return permission;
}
