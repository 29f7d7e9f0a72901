export { ItemScreen as default } from '@/components/items/item-screen';
