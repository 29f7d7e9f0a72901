export { StorageErrorScreen as default } from '@/components/storage/storage-error-screen';
