import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Battery from 'lucide-react-native/icons/battery';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BedSingle from 'lucide-react-native/icons/bed-single';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Milk from 'lucide-react-native/icons/milk';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ToyBrick from 'lucide-react-native/icons/toy-brick';

import type { TemplateKey } from '@/domain/item-templates';
import type { Item } from '@/domain/schema';

import { CATEGORY_ICONS, type IconComponent } from './icons';

// Only where the category's icon would picture a different thing.
const TEMPLATE_ICONS: Partial<Record<TemplateKey, IconComponent>> = {
  babyFood: Milk,
  petFood: PawPrint,
  batteries: Battery,
  powerBank: BatteryCharging,
  whistle: Megaphone,
  paperContacts: NotebookText,
  cash: Banknote,
  nappies: Baby,
  blankets: BedSingle,
  warmClothes: Shirt,
  carbonMonoxideAlarm: AlarmSmoke,
  extinguisher: FireExtinguisher,
  tapeAndSheeting: Scissors,
  keys: KeyRound,
  games: ToyBrick,
};

export function getItemIcon({ templateKey, category }: Item): IconComponent {
  return (templateKey && TEMPLATE_ICONS[templateKey]) ?? CATEGORY_ICONS[category];
}
