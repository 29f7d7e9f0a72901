export { KitScreen as default } from '@/components/kits/kit-screen';
