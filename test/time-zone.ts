import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`. Only the real one makes V8 reload the time zone.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const defaultTimeZone = hostEnvironment.TZ;

export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}

export function resetTimeZone(): void {
  hostEnvironment.TZ = defaultTimeZone;
}

/** Both hemispheres, a half-hour clock change, a change at midnight, and none at all. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
];
