import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { AppStackParamList } from '../types/navigation';

export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the tabs under a linked screen, so going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          HomeTab: { screens: { Home: '' } },
          Account: 'profile',
        },
      },
      SignIn: 'sign-in',
      AdminConsole: 'admin',
      AdminActionLog: 'admin/actions',
      PersonalDetails: 'profile/details',
    },
  },
};
