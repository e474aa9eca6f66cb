function isHttpsOrigin(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const url = new URL(text);
  return url.protocol === 'https:' && url.href === `${url.origin}/`;
}

function assertReleaseApiUrl(apiUrl) {
  if (!isHttpsOrigin(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https origin in a release build, received ${apiUrl}`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
