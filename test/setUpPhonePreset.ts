import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });
setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Hermes has no Intl.PluralRules. Removing Node's makes the tests depend on the polyfill too.
Reflect.deleteProperty(Intl, 'PluralRules');
