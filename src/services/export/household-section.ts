import { numberMembers } from '@/domain/people';
import type { AppData } from '@/domain/schema';
import { describePeople, describePet, getMemberName } from '@/i18n/household-labels';
import { joinLabels } from '@/i18n/join-labels';
import type { Localizer } from '@/i18n/localizer';

import { html, type Html } from './html';
import { renderLabelledRow, type LabelledRow } from './rows';

function listHouseholdRows(
  { household, members, pets }: AppData,
  localizer: Localizer
): LabelledRow[] {
  const { t } = localizer;
  const memberRows = numberMembers(members).map((member) => ({
    label: getMemberName(member, localizer),
    value: joinLabels([t(`people.${member.category}`), ...member.specialNeeds]),
    detail: member.healthNote,
  }));
  const petRows = pets.map((pet) => ({
    label: pet.name,
    value: describePet(pet, localizer),
    detail: '',
  }));
  const treatments = joinLabels(household.treatments.map(({ name }) => name));
  const treatmentRow = { label: t('household.treatments'), value: treatments, detail: '' };
  return [...memberRows, ...petRows, ...(treatments ? [treatmentRow] : [])];
}

export function renderHouseholdSection(data: AppData, localizer: Localizer): Html {
  return html`<section class="new-page">
    <h2>${localizer.t('household.title')}</h2>
    <h3>${describePeople(data.household, data.pets.length, localizer)}</h3>
    ${listHouseholdRows(data, localizer).map(renderLabelledRow)}
  </section>`;
}
