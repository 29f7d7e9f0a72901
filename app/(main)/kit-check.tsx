export { KitCheckScreen as default } from '@/components/expiry/kit-check-screen';
