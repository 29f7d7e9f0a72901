import Baby from 'lucide-react-native/icons/baby';
import Backpack from 'lucide-react-native/icons/backpack';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Car from 'lucide-react-native/icons/car';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Radio from 'lucide-react-native/icons/radio';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';

import type { ItemCategory, KitType, PersonCategory, PetSpecies } from '@/domain/enums';

/** Any lucide icon. The package's own type lives in its barrel, which must not be imported. */
export type IconComponent = typeof House;

export const CATEGORY_ICONS: Record<ItemCategory, IconComponent> = {
  water: Droplet,
  food: Utensils,
  light: Flashlight,
  radio: Radio,
  firstaid: BriefcaseMedical,
  medication: Pill,
  documents: FileText,
  hygiene: SoapDispenserDroplet,
  other: Package,
};

export const KIT_ICONS: Record<KitType, IconComponent> = {
  home: House,
  go: Backpack,
  car: Car,
  work: BriefcaseBusiness,
};

export const PERSON_ICONS: Record<PersonCategory, IconComponent> = {
  adult: User,
  child: PersonStanding,
  baby: Baby,
};

export const PET_ICONS: Record<PetSpecies, IconComponent> = { dog: Dog, cat: Cat, other: PawPrint };
