export { PreferencesStepScreen as default } from '@/components/onboarding/preferences-step-screen';
