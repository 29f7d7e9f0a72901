import { z } from 'zod';

import { LANGUAGES } from '@/domain/languages';

import { BILLING_MODES } from './fakes/fake-billing';
import { SAMPLE_NAMES } from './samples/create-sample';

const previewParametersSchema = z
  .object({
    sample: z.enum(SAMPLE_NAMES),
    language: z.enum(LANGUAGES),
    theme: z.enum(['light', 'dark']),
    storage: z.enum(['readFailure', 'writeFailure', 'newerVersion', 'corrupt', 'backup']),
    billing: z.enum(BILLING_MODES),
    now: z.string().refine((text) => !Number.isNaN(Date.parse(text)), 'Expected an ISO time'),
    textScale: z.coerce.number().min(0.5).max(4),
  })
  .partial();

export type PreviewParameters = z.infer<typeof previewParametersSchema>;

/** Throws for an invalid value. Other parameters belong to the route and are ignored. */
export function parsePreviewParameters(queryString: string): PreviewParameters {
  const result = previewParametersSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString))
  );
  if (!result.success) {
    throw new Error(`Invalid preview parameters:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
