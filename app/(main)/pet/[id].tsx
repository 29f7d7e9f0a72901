export { PetScreen as default } from '@/components/household/pet-screen';
