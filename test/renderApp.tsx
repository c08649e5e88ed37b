import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '@/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createTestServices } from './createTestServices';

const TAB_NAMES = ['Map', 'Routes', 'Trips', 'Settings'];

function createTabsRoute(name, params) {
  return { name: 'Tabs', state: { routes: [{ name, params }] } };
}

/** A stack screen opens above the Trips tab, which is the cheapest to render. */
function createNavigationState(name, params) {
  if (TAB_NAMES.includes(name)) return { routes: [createTabsRoute(name, params)] };
  return { routes: [createTabsRoute('Trips'), { name, params }] };
}

/**
 * Renders the real navigator at `screenName`, or at the launch screen without one.
 * `options` are those of `createTestServices`; pass its result as `app` to arrange state first.
 */
export async function renderApp(
  screenName,
  { params = undefined, app = undefined, ...options } = {},
) {
  const testApp = app ?? (await createTestServices(options));
  const navigation = createNavigationContainerRef();
  const onCommit = jest.fn();
  await render(
    <SafeAreaProvider>
      <Profiler id="app" onRender={onCommit}>
        <AppProviders services={testApp.services}>
          <RootNavigator
            ref={navigation}
            initialState={screenName && createNavigationState(screenName, params)}
          />
        </AppProviders>
      </Profiler>
    </SafeAreaProvider>,
  );
  return { ...testApp, navigation, getCommitCount: () => onCommit.mock.calls.length };
}
