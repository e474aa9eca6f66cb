import { Share } from 'react-native';

export const share = {
  // Android drops Share's `url` option, so a link belongs in `message`.
  shareText: message => Share.share({ message }),
};
