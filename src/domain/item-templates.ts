import type { ItemCategory, KitType } from './enums';

/** How a quantity item's target is calculated. */
export type TargetRule = 'water' | 'food' | 'petFood' | 'daysOfSupply' | 'nappies' | 'perPerson';

export type ItemTemplate = {
  category: ItemCategory;
  kitTypes: readonly KitType[];
  /** Absent for a tick item. */
  targetRule?: TargetRule;
  /** The item applies only while the household has a person of this category. */
  requiredPerson?: 'child' | 'baby';
  /** One item is generated per record of this type, in place of one per kit. */
  sourceType?: 'treatment' | 'pet' | 'member';
  /** Listed first on the Emergency screen. */
  isEssential?: boolean;
};

const ALL_KITS = ['home', 'go', 'car', 'work'] as const;
const HOME_AND_GO = ['home', 'go'] as const;

const TEMPLATES = {
  water: { category: 'water', kitTypes: ALL_KITS, targetRule: 'water', isEssential: true },
  waterCanister: { category: 'water', kitTypes: ['home'] },
  food: { category: 'food', kitTypes: ALL_KITS, targetRule: 'food', isEssential: true },
  babyFood: {
    category: 'food',
    kitTypes: HOME_AND_GO,
    targetRule: 'daysOfSupply',
    requiredPerson: 'baby',
    isEssential: true,
  },
  petFood: {
    category: 'food',
    kitTypes: ['home', 'go', 'car'],
    targetRule: 'petFood',
    sourceType: 'pet',
  },
  tinOpener: { category: 'food', kitTypes: HOME_AND_GO },
  torch: { category: 'light', kitTypes: ALL_KITS, isEssential: true },
  batteries: { category: 'light', kitTypes: HOME_AND_GO },
  powerBank: { category: 'light', kitTypes: ALL_KITS },
  matches: { category: 'light', kitTypes: ['home'] },
  radio: { category: 'radio', kitTypes: HOME_AND_GO, isEssential: true },
  whistle: { category: 'radio', kitTypes: HOME_AND_GO },
  firstAidKit: { category: 'firstaid', kitTypes: ALL_KITS, isEssential: true },
  dustMasks: { category: 'firstaid', kitTypes: HOME_AND_GO, targetRule: 'perPerson' },
  treatment: {
    category: 'medication',
    kitTypes: HOME_AND_GO,
    targetRule: 'daysOfSupply',
    sourceType: 'treatment',
    isEssential: true,
  },
  specialNeed: {
    category: 'medication',
    kitTypes: HOME_AND_GO,
    sourceType: 'member',
    isEssential: true,
  },
  medicines: { category: 'medication', kitTypes: ['home', 'go', 'work'], isEssential: true },
  documents: { category: 'documents', kitTypes: HOME_AND_GO, isEssential: true },
  paperContacts: { category: 'documents', kitTypes: HOME_AND_GO },
  cash: { category: 'documents', kitTypes: ['home', 'go', 'work'] },
  map: { category: 'documents', kitTypes: ['car'] },
  nappies: {
    category: 'hygiene',
    kitTypes: HOME_AND_GO,
    targetRule: 'nappies',
    requiredPerson: 'baby',
  },
  babyWipes: { category: 'hygiene', kitTypes: HOME_AND_GO, requiredPerson: 'baby' },
  toiletries: { category: 'hygiene', kitTypes: HOME_AND_GO },
  binBags: { category: 'hygiene', kitTypes: ['home'] },
  blankets: { category: 'other', kitTypes: ['home', 'car'], targetRule: 'perPerson' },
  warmClothes: { category: 'other', kitTypes: ['go'], targetRule: 'perPerson' },
  carbonMonoxideAlarm: { category: 'other', kitTypes: ['home'] },
  extinguisher: { category: 'other', kitTypes: ['home'], isEssential: true },
  tapeAndSheeting: { category: 'other', kitTypes: ['home'] },
  keys: { category: 'other', kitTypes: ['go'] },
  games: { category: 'other', kitTypes: HOME_AND_GO, requiredPerson: 'child' },
  jumpLeads: { category: 'other', kitTypes: ['car'] },
  shovel: { category: 'other', kitTypes: ['car'] },
  safetyVest: { category: 'other', kitTypes: ['car'] },
  walkingShoes: { category: 'other', kitTypes: ['work'] },
} as const satisfies Record<string, ItemTemplate>;

export type TemplateKey = keyof typeof TEMPLATES;

export const ITEM_TEMPLATES: Record<TemplateKey, ItemTemplate> = TEMPLATES;

function isTemplateKey(key: string): key is TemplateKey {
  return Object.hasOwn(TEMPLATES, key);
}

export const TEMPLATE_KEYS: TemplateKey[] = Object.keys(TEMPLATES).filter(isTemplateKey);

/** Returns the template of a built-in item, or null for a custom item or a sub-item. */
export function getTemplate(item: { templateKey: TemplateKey | null }): ItemTemplate | null {
  return item.templateKey === null ? null : ITEM_TEMPLATES[item.templateKey];
}
