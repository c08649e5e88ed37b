import { useKeepAwake } from 'expo-keep-awake';

export function KeepScreenAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
