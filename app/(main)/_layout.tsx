import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReminderNavigation } from '@/components/reminders/use-reminder-navigation';

// A screen opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  useReminderNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
