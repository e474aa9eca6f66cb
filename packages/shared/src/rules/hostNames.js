import punycode from 'punycode/punycode.js';

const HOST_NAME_PATTERN = /^([\w-]+\.)+[a-z][a-z\d-]+$/;

/** Returns the ASCII form of a domain name, or null. Expo's URL class does not convert it. */
export function parseHostName(text) {
  const hostName = punycode.toASCII(text.normalize('NFKC').toLowerCase());
  return HOST_NAME_PATTERN.test(hostName) ? hostName : null;
}

/** Returns the Unicode form of `hostName`, unless it mixes scripts to imitate another name. */
export function formatHostName(hostName) {
  try {
    const unicodeName = punycode.toUnicode(hostName);
    const hasLatin = /\p{Script=Latin}/u.test(unicodeName);
    const hasOtherScript = /[^\p{Script=Latin}\d._-]/u.test(unicodeName);
    return hasLatin && hasOtherScript ? hostName : unicodeName;
  } catch {
    // A label can start with "xn--" without being valid Punycode.
    return hostName;
  }
}
