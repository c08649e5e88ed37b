import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const WIFI = { isConnected: true, type: 'WIFI' };
const OFFLINE = { isConnected: false, type: 'NONE' };

const emitState = (state) => addNetworkStateListener.mock.lastCall[0](state);

async function createMonitor(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  const monitor = createDeviceNetworkMonitor();
  await getNetworkStateAsync();
  return monitor;
}

it('reads the state at launch', async () => {
  expect((await createMonitor(OFFLINE)).isOnline()).toBe(false);
});

it.each([
  ['WIFI', false],
  ['CELLULAR', true],
  ['VPN', true],
])('reports %s as isMetered=%p', async (type, isMetered) => {
  expect((await createMonitor({ isConnected: true, type })).isMetered()).toBe(isMetered);
});

it('notifies listeners only of a change', async () => {
  const listener = jest.fn();
  (await createMonitor(WIFI)).addListener(listener);
  [WIFI, OFFLINE, OFFLINE].forEach(emitState);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('prefers an event to a launch state that arrives later', async () => {
  const pendingMonitor = createMonitor(OFFLINE);
  emitState(WIFI);
  expect((await pendingMonitor).isOnline()).toBe(true);
});
