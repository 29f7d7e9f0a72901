import type { Update } from '@/domain/updates/apply-update';
import {
  removePet,
  removeTreatment,
  savePet,
  saveTreatment,
  setDuration,
  setPersonCount,
} from '@/domain/updates/household';
import {
  deleteItem,
  discardStock,
  replaceStock,
  saveItem,
  setHeldCount,
  setHidden,
  setTicked,
} from '@/domain/updates/items';
import { countAllMembers, removeMember, saveMember } from '@/domain/updates/members';
import { deletePlanEntry, savePlanEntry } from '@/domain/updates/plan';
import { changeSettings, completeOnboarding, markKitsChecked } from '@/domain/updates/settings';
import { markLineBought } from '@/domain/updates/shopping';

import type { AppStore, UpdateOptions } from './app-store';

/** Returns false when a limit refused the change. The app shows the reason. */
type Action<Input> = (input: Input, options?: UpdateOptions) => boolean;

/** The domain updates that screens may run, bound to `appStore`. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- `Actions` derives from it.
export function createActions(appStore: AppStore) {
  function bindUpdate<Input>(update: Update<Input>): Action<Input> {
    return (input, options) => appStore.getState().runUpdate(update, input, options);
  }

  return {
    changeSettings: bindUpdate(changeSettings),
    completeOnboarding: bindUpdate(completeOnboarding),
    markKitsChecked: bindUpdate(markKitsChecked),
    setPersonCount: bindUpdate(setPersonCount),
    setDuration: bindUpdate(setDuration),
    saveTreatment: bindUpdate(saveTreatment),
    removeTreatment: bindUpdate(removeTreatment),
    saveMember: bindUpdate(saveMember),
    removeMember: bindUpdate(removeMember),
    countAllMembers: bindUpdate(countAllMembers),
    savePet: bindUpdate(savePet),
    removePet: bindUpdate(removePet),
    setHeldCount: bindUpdate(setHeldCount),
    setTicked: bindUpdate(setTicked),
    setHidden: bindUpdate(setHidden),

    discardStock: bindUpdate(discardStock),
    saveItem: bindUpdate(saveItem),
    deleteItem: bindUpdate(deleteItem),
    replaceStock: bindUpdate(replaceStock),
    markLineBought: bindUpdate(markLineBought),
    savePlanEntry: bindUpdate(savePlanEntry),
    deletePlanEntry: bindUpdate(deletePlanEntry),
  };
}

export type Actions = ReturnType<typeof createActions>;
