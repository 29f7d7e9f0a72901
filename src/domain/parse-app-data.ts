import { z } from 'zod';

import { findIntegrityViolation } from './integrity';
import { appDataSchema, SCHEMA_VERSION, type AppData } from './schema';

export type ParseResult =
  | { status: 'valid'; data: AppData }
  | { status: 'invalid'; reason: string }
  | { status: 'newerVersion' };

// Several times faster than the interpreted schema, which matters because every save validates.
const compiledSchema = z.compile(appDataSchema);
const newerDocumentSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

/** Validates a decoded document: its fields, then the references between its records. */
export function parseAppData(value: unknown): ParseResult {
  if (newerDocumentSchema.safeParse(value).success) return { status: 'newerVersion' };
  const result = compiledSchema.safeParse(value);
  if (!result.success) return { status: 'invalid', reason: z.prettifyError(result.error) };
  const reason = findIntegrityViolation(result.data);
  return reason ? { status: 'invalid', reason } : { status: 'valid', data: result.data };
}
