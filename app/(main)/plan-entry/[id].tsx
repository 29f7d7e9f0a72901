export { PlanEntryScreen as default } from '@/components/plan/plan-entry-screen';
