export { GuideScreen as default } from '@/components/guides/guide-screen';
