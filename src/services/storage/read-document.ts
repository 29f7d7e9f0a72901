import { parseAppData } from '@/domain/parse-app-data';
import type { AppData } from '@/domain/schema';
import { parseJson } from '@/lib/parse-json';

import { COPY_NAMES, readCopy, type CopyName, type StorageServices } from './document-copies';

export type UnreadableCopy = { copyName: CopyName; text: string };

export type ReadResult =
  | { status: 'readFailed' }
  | { status: 'newerVersion' }
  | { status: 'empty' }
  | { status: 'lost'; unreadableCopies: UnreadableCopy[] }
  | { status: 'found'; data: AppData; copyName: CopyName; unreadableCopies: UnreadableCopy[] };

/** Returns the first valid copy of the document. Writes nothing and never rejects. */
export async function readDocument(services: StorageServices): Promise<ReadResult> {
  const unreadableCopies: UnreadableCopy[] = [];
  let hasReadError = false;

  for (const copyName of COPY_NAMES) {
    const text = await readCopy(services, copyName).catch(() => {
      hasReadError = true;
      return null;
    });
    if (text === null) continue;
    const result = parseAppData(parseJson(text));
    if (result.status === 'newerVersion') return result;
    if (result.status === 'valid') {
      return { status: 'found', data: result.data, copyName, unreadableCopies };
    }
    unreadableCopies.push({ copyName, text });
  }

  if (hasReadError) return { status: 'readFailed' };
  // A partial temporary file on its own is an interrupted first save, so nothing was lost.
  const hadData = unreadableCopies.some(({ copyName }) => copyName !== 'temporary');
  return hadData ? { status: 'lost', unreadableCopies } : { status: 'empty' };
}
