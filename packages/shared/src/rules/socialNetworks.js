const FACEBOOK_SECTIONS = 'about|events|photos|posts|videos|reviews|community|\\d+';

/**
 * `name` is a brand name, the same in every language. `profileUrl` precedes a handle.
 * `profilePattern` captures the handle from the host and path of a profile, and matches nothing
 * else; `reservedPattern` lists the paths that have that form but belong to the network itself.
 */
export const SOCIAL_NETWORKS = {
  facebook: {
    name: 'Facebook',
    domains: ['facebook.com', 'fb.com', 'fb.me'],
    profileUrl: 'https://www.facebook.com/',
    profilePattern: new RegExp(
      `^[^/]+/(?:(?:pg|groups|pages|people)/)?([^/]+)(?:/(?:${FACEBOOK_SECTIONS}))?$`,
    ),
    reservedPattern:
      /^(\d+|.*\.php|events|groups|login|marketplace|pages|photo|reel|share|stories|watch)$/,
    handlePrefix: '',
  },
  instagram: {
    name: 'Instagram',
    domains: ['instagram.com'],
    profileUrl: 'https://www.instagram.com/',
    profilePattern: /^instagram\.com\/@?([\w.]+)(?:\/(?:reels|tagged))?$/,
    reservedPattern: /^(accounts|direct|explore|p|reels?|stories)$/,
    handlePrefix: '@',
  },
  youtube: {
    name: 'YouTube',
    domains: ['youtube.com', 'youtu.be'],
    profileUrl: 'https://www.youtube.com/@',
    profilePattern: /^youtube\.com\/(?:@|c\/|user\/)([^/]+)(?:\/[a-z]+)?$/,
    handlePrefix: '@',
  },
  tiktok: {
    name: 'TikTok',
    domains: ['tiktok.com'],
    profileUrl: 'https://www.tiktok.com/@',
    profilePattern: /^tiktok\.com\/@([\w.]+)$/,
    handlePrefix: '@',
  },
  x: {
    name: 'X',
    domains: ['x.com', 'twitter.com'],
    profileUrl: 'https://x.com/',
    profilePattern: /^[^/]+\/@?([\w.]+)(?:\/media)?$/,
    reservedPattern: /^(explore|home|i|intent|search|share)$/,
    handlePrefix: '@',
  },
  telegram: {
    name: 'Telegram',
    domains: ['t.me', 'telegram.me'],
    profileUrl: 'https://t.me/',
    profilePattern: /^[^/]+\/(?:s\/)?([\w.]+)$/,
    reservedPattern: /^(joinchat|share)$/,
    handlePrefix: '@',
  },
  whatsapp: {
    name: 'WhatsApp',
    domains: ['wa.me', 'whatsapp.com'],
    profileUrl: 'https://wa.me/',
    profilePattern: /^wa\.me\/\+?(\d+)$/,
    handlePrefix: '+',
  },
};

export const SOCIAL_KINDS = [...Object.keys(SOCIAL_NETWORKS), 'other'];

/** Returns the member of SOCIAL_KINDS that the host name of `url` belongs to. */
export function getSocialKind(url) {
  const { hostname } = new URL(url);
  const isInDomain = domain => hostname === domain || hostname.endsWith(`.${domain}`);
  const isNetworkOfUrl = kind => SOCIAL_NETWORKS[kind].domains.some(isInDomain);
  return Object.keys(SOCIAL_NETWORKS).find(isNetworkOfUrl) ?? 'other';
}
