import { cleanup, configure } from '@testing-library/react-native/pure';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native view handles, which the bottom sheet warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

configure({ asyncUtilTimeout: 10_000 });
setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The library's own hook yields to the event loop before it unmounts, so the timers of lists and
// of the tab navigator would update state outside act(). This hook is registered before that one.
afterEach(cleanup);

// Hermes has no Intl.PluralRules. Removing Node's makes the tests depend on the polyfill too.
Reflect.deleteProperty(Intl, 'PluralRules');
