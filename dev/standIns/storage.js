// AsyncStorage_db_size_in_MB in app/android/gradle.properties.
const ANDROID_TOTAL_LIMIT = 64 * 1024 * 1024;
const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

const countBytes = text => new TextEncoder().encode(text).length;

/** AsyncStorage with Android's limits, kept in `values`: a plain object or localStorage. */
export function createFakeStorage(values = {}) {
  return {
    values,
    getAllKeys: async () => Object.keys(values),
    multiRemove: async keys => keys.forEach(key => delete values[key]),

    async getItem(key) {
      if (countBytes(values[key] ?? '') > ANDROID_READ_LIMIT)
        throw new Error(`value of ${key} is too large to read`);
      return values[key] ?? null;
    },

    async setItem(key, value) {
      const lengths = Object.values({ ...values, [key]: value }).map(text => text.length);
      if (lengths.reduce((sum, length) => sum + length) > ANDROID_TOTAL_LIMIT)
        throw new Error('storage is full');
      values[key] = value;
    },
  };
}
