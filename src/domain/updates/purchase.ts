import type { Purchase } from '../schema';
import type { Update } from './apply-update';
import { addMissingMembers } from './members';

/** Idempotent: a second grant keeps the first purchase record. */
export const grantPremium: Update<Purchase> = (data, purchase, context) => {
  if (data.settings.premium) return data;
  const settings = { ...data.settings, premium: true };
  return addMissingMembers({ ...data, settings, purchase }, context);
};

export const setPurchaseInProgress: Update<boolean> = (data, purchaseInProgress) =>
  data.purchaseInProgress === purchaseInProgress ? data : { ...data, purchaseInProgress };
