export { HouseholdStepScreen as default } from '@/components/onboarding/household-step-screen';
