import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '../../theme';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
};
