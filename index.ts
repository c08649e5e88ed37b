import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createAppServices } from './src/createAppServices';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters';

void preventAutoHideAsync();

// Created outside React: the system can start this module for the location task, with no screen.
const services = createAppServices(createDeviceAdapters());

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  ),
);
