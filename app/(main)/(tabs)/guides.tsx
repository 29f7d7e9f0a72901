export { GuidesTabScreen as default } from '@/components/guides/guide-list-screen';
