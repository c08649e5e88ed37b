import { createAppServices } from '@/createAppServices';
import { createStandInAdapters } from '../dev/standIns/createStandInAdapters';
import { createMockApi } from './mockApi';

/**
 * The app's real services on a simulated phone, past the first-launch screen.
 * `replies` feed the mock API, and `profile` signs that account in.
 */
export async function createTestServices({
  replies = {},
  profile = null,
  settings = {},
  adapterOverrides = {},
} = {}) {
  const api = createMockApi(replies);
  const adapters = createStandInAdapters({ httpAdapter: api.httpAdapter, ...adapterOverrides });
  const services = await startServices(adapters);
  await services.settingsService.updateSettings({ isOnboardingComplete: true, ...settings });
  if (profile) await signIn({ api, services }, profile);
  return { api, adapters, services };
}

export async function startServices(adapters) {
  const services = createAppServices(adapters);
  await services.restoration;
  return services;
}

export async function signIn({ api, services }, profile) {
  api.setReply('POST /auth/verify', { profile, sessionToken: `token-${profile.id}` });
  await services.accountService.verifySignIn({ token: 'link-token' });
}
