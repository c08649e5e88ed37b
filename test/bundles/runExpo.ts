import { once } from 'node:events';
import { spawnExpo } from '../../dev/devProcesses';

export const API_HOST = 'api.example.test';

/** Runs an Expo command with the settings of a release build. */
export async function runExpo(projectDirectory, args) {
  const env = { CI: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: `https://${API_HOST}` };
  const [exitCode] = await once(
    spawnExpo(projectDirectory, args, { env, stdout: 'ignore' }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed with exitCode=${exitCode}`);
}
