import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import type { RootStackParamList } from '@/shared/navigation/screenParams';

/** Sign-in and share links arrive as HTTPS links to the server, or through the app's URL scheme. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['podrodze://', 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: { SignIn: 'links/sign-in', SharedRoute: 'links/routes/:shareToken' },
  },
  getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
