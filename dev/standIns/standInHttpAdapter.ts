import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor } from '@/platform';

const rejectAsUnreachable: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError(`No route to url=${config.url}`, AxiosError.ERR_NETWORK, config));

/** Passes requests to `serverAdapter` while online. Going offline also loses pending responses. */
export function createStandInHttpAdapter(
  networkMonitor: NetworkMonitor,
  serverAdapter = rejectAsUnreachable,
): AxiosAdapter {
  return async (config) => {
    if (!networkMonitor.isOnline()) return rejectAsUnreachable(config);
    const response = await serverAdapter(config);
    return networkMonitor.isOnline() ? response : rejectAsUnreachable(config);
  };
}
