export { KitsScreen as default } from '@/components/kits/kits-screen';
