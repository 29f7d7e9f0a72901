import fc from 'fast-check';

import type { AppData } from '@/domain/schema';
import { completeOnboarding } from '@/domain/updates/settings';

import { createDataEditor } from '../dev/samples/data-editor';
import { buyPremium } from '../dev/samples/premium-sample';
import { NOW, removePremium } from './builders';
import { freeActionArbitrary, premiumActionArbitrary } from './user-action-arbitraries';

/** Pass to `fc.assert`, so that every run checks the same cases. */
export const PROPERTY_OPTIONS = { seed: 72, numRuns: 100 };

/**
 * Onboarded documents that result from random user actions at `NOW`: free ones, premium ones, and
 * ones that hold premium data without the entitlement. They have no photo records.
 */
export const appDataArbitrary: fc.Arbitrary<AppData> = fc
  .record({
    entitlement: fc.constantFrom('free', 'premium', 'lapsed'),
    freeActions: fc.array(freeActionArbitrary, { maxLength: 20, size: 'max' }),
    premiumActions: fc.array(premiumActionArbitrary, { maxLength: 30, size: 'max' }),
  })
  .map(({ entitlement, freeActions, premiumActions }) => {
    const editor = createDataEditor(NOW, undefined, 'generated');
    editor.runUpdate(completeOnboarding, undefined);
    for (const runAction of freeActions) runAction(editor);
    if (entitlement === 'free') return editor.getData();
    buyPremium(editor);
    for (const runAction of premiumActions) runAction(editor);
    return entitlement === 'lapsed' ? removePremium(editor.getData()) : editor.getData();
  });
