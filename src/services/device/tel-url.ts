/**
 * A bracketed 0 after a country code, as in "+44 (0)20", is a trunk prefix that must not be
 * dialled. Italy (39) and San Marino (378) are exceptions: their numbers keep the 0.
 */
const BRACKETED_TRUNK_PREFIX = /^\(?((?:\+|00)(?!39|378)\d{1,3})\(0/;

/** Returns a `tel:` URL of digits and a leading plus only, or null when there is no digit. */
export function createTelUrl(phoneNumber: string): string | null {
  const dialString = phoneNumber
    .replace(/[^\d+(]/g, '')
    .replace(BRACKETED_TRUNK_PREFIX, '$1')
    .replaceAll('(', '');
  const digits = dialString.replaceAll('+', '');
  if (digits === '') return null;
  return dialString.startsWith('+') ? `tel:+${digits}` : `tel:${digits}`;
}
