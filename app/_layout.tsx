import { CrashScreen } from '@/components/layout/crash-screen';

export { RootNavigator as default } from '@/components/layout/root-navigator';

export const unstable_settings = { screenErrorBoundary: CrashScreen };
