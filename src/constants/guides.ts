import Archive from 'lucide-react-native/icons/archive';
import Baby from 'lucide-react-native/icons/baby';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Radio from 'lucide-react-native/icons/radio';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { TemplateKey } from '@/domain/item-templates';
import type { Guides } from '@/i18n/locale-loaders';

import type { IconComponent } from './icons';

export type GuideIndexEntry<Id extends string = string> = {
  /** The guide's key in guides.json, and its route parameter. */
  id: Id;
  icon: IconComponent;
  relatedKeys: readonly TemplateKey[];
};

/** In display order. */
export const HAZARD_GUIDES: readonly GuideIndexEntry<keyof Guides['hazards']>[] = [
  {
    id: 'powerCut',
    icon: ZapOff,
    relatedKeys: ['torch', 'radio', 'batteries', 'powerBank', 'carbonMonoxideAlarm'],
  },
  { id: 'flood', icon: WavesHorizontal, relatedKeys: ['water', 'radio', 'torch', 'documents'] },
  { id: 'storm', icon: Wind, relatedKeys: ['torch', 'radio', 'powerBank', 'firstAidKit'] },
  { id: 'heatwave', icon: ThermometerSun, relatedKeys: ['water', 'treatment', 'firstAidKit'] },
  {
    id: 'coldSnap',
    icon: Snowflake,
    relatedKeys: ['blankets', 'warmClothes', 'carbonMonoxideAlarm'],
  },
  {
    id: 'chemical',
    icon: FlaskConical,
    relatedKeys: ['tapeAndSheeting', 'radio', 'binBags', 'water'],
  },
  {
    id: 'cyberattack',
    icon: WifiOff,
    relatedKeys: ['cash', 'radio', 'paperContacts', 'powerBank'],
  },
  {
    id: 'attack',
    icon: ShieldAlert,
    relatedKeys: ['firstAidKit', 'whistle', 'dustMasks', 'radio'],
  },
];

/** In display order. */
export const GENERAL_GUIDES: readonly GuideIndexEntry<keyof Guides['general']>[] = [
  { id: 'water', icon: Droplet, relatedKeys: ['water', 'waterCanister'] },
  { id: 'food', icon: Utensils, relatedKeys: ['food', 'tinOpener'] },
  {
    id: 'information',
    icon: Radio,
    relatedKeys: ['radio', 'batteries', 'powerBank', 'paperContacts'],
  },
  { id: 'sheltering', icon: House, relatedKeys: ['tapeAndSheeting', 'radio', 'torch', 'water'] },
  {
    id: 'evacuating',
    icon: DoorOpen,
    relatedKeys: ['treatment', 'specialNeed', 'documents', 'keys', 'cash'],
  },
  { id: 'children', icon: Baby, relatedKeys: ['babyFood', 'nappies', 'games', 'water'] },
  { id: 'pets', icon: PawPrint, relatedKeys: ['petFood', 'water'] },
  { id: 'neighbours', icon: Users, relatedKeys: ['paperContacts', 'firstAidKit'] },
  { id: 'storage', icon: Archive, relatedKeys: ['water', 'food', 'treatment', 'documents'] },
];
