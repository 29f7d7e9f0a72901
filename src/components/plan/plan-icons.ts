import BookUser from 'lucide-react-native/icons/book-user';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Heater from 'lucide-react-native/icons/heater';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/constants/icons';
import type { PlanEntryKind, UtilityKind } from '@/domain/enums';
import type { PlanEntry } from '@/domain/schema';

const KIND_ICONS: Record<PlanEntryKind, IconComponent> = {
  meeting: MapPin,
  contact: User,
  utility: Wrench,
  number: BookUser,
};

const UTILITY_ICONS: Record<UtilityKind, IconComponent> = {
  water: Droplet,
  gas: Flame,
  electricity: Zap,
  heating: Heater,
  other: Wrench,
};

export function getPlanEntryIcon({ kind, utilityKind }: PlanEntry): IconComponent {
  return utilityKind ? UTILITY_ICONS[utilityKind] : KIND_ICONS[kind];
}
