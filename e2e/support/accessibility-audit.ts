import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// The rules that also hold for native views: contrast, and each control's role, name and state.
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'nested-interactive',
  'role-img-alt',
];

export async function findAccessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
