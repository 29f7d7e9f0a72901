export { GuideLibraryScreen as default } from '@/components/guides/guide-list-screen';
