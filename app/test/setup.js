import { configure } from '@testing-library/react-native';
import '../../dev/testing/seedProperties.js';

// The native view that measures the insets does not exist under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });
