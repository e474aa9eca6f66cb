import { AppState } from 'react-native';

export const lifecycle = {
  isActive: () => AppState.currentState === 'active',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
