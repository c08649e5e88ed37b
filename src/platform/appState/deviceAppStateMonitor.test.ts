import { AppState, Platform } from 'react-native';
import { createDeviceAppStateMonitor } from './deviceAppStateMonitor';

function createMonitor(initialState) {
  AppState.currentState = initialState;
  return createDeviceAppStateMonitor();
}

const emitState = (state) => AppState.addEventListener.mock.lastCall[1](state);

it('stays in the foreground under a system prompt', () => {
  const monitor = createMonitor('active');
  emitState('inactive');
  expect(monitor.isForeground()).toBe(true);
});

it('notifies listeners once when the phone is locked', () => {
  const monitor = createMonitor('active');
  const observedValues = [];
  monitor.addListener(() => observedValues.push(monitor.isForeground()));
  ['inactive', 'background'].forEach(emitState);
  expect(observedValues).toEqual([false]);
});

it('is headless after a background launch on Android only', () => {
  expect(createMonitor('background').isHeadless()).toBe(Platform.OS === 'android');
});

it('is no longer headless once it has been visible', () => {
  const monitor = createMonitor('background');
  ['active', 'background'].forEach(emitState);
  expect(monitor.isHeadless()).toBe(false);
});
