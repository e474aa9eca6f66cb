import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  playImpact: () => trigger('impactLight'),
};
