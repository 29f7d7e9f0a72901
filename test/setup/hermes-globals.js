// Node has these built-ins and Hermes does not. Removing them makes code that needs one fail here.
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const className of MISSING_INTL_CLASSES) delete Intl[className];
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;
