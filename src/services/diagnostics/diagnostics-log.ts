import { z } from 'zod';

import { APP_NAME } from '@/constants/brand';
import { parseJson } from '@/lib/parse-json';

import type { KeyValueStorage } from '../storage/key-value-storage';
import { DIAGNOSTICS_KEY } from '../storage/storage-keys';

export const MAX_LOG_ENTRIES = 200;

// Identifiers only, so that an error message, which can quote the user's text, is never stored.
const CODE_PATTERN = /^[\w.:-]{1,64}$/;
const INVALID_CODE = 'diagnostics.invalidCode';

const entrySchema = z.object({ time: z.iso.datetime(), code: z.string().regex(CODE_PATTERN) });

export type LogEntry = z.infer<typeof entrySchema>;

export function createLogEntry(code: string, now: Date): LogEntry {
  return { time: now.toISOString(), code: CODE_PATTERN.test(code) ? code : INVALID_CODE };
}

/** Resolves an empty log when none is stored or the stored one is invalid. */
export async function readLog(storage: KeyValueStorage): Promise<LogEntry[]> {
  const text = await storage.getItem(DIAGNOSTICS_KEY);
  return z.array(entrySchema).safeParse(parseJson(text ?? '')).data ?? [];
}

export function writeLog(storage: KeyValueStorage, entries: readonly LogEntry[]): Promise<void> {
  return entries.length === 0
    ? storage.removeItem(DIAGNOSTICS_KEY)
    : storage.setItem(DIAGNOSTICS_KEY, JSON.stringify(entries));
}

export function formatLog(entries: readonly LogEntry[], appVersion: string): string {
  const lines = entries.map(({ time, code }) => `${time} ${code}`);
  return [`${APP_NAME} ${appVersion}`, ...lines].join('\n');
}
