import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { AddRow } from '@/components/ui/add-row';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { PERSON_ICONS } from '@/constants/icons';
import { listSurplusCategories, numberMembers } from '@/domain/people';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';
import { describePeople, getMemberName, joinLabels } from '@/i18n/household-labels';

/** Asks who left when the counts were lowered while premium was absent. */
export function WhoLeftBanner({
  action,
}: {
  action: { label: string; onPress: () => void };
}): ReactNode {
  const localizer = useLocalizer();
  const { data } = useOverview();
  if (listSurplusCategories(data).length === 0) return null;
  const { t } = localizer;
  return (
    <Banner
      tone="warning"
      icon={Users}
      title={t('household.whoLeftTitle')}
      message={t('household.whoLeftMessage', {
        people: describePeople(data.household, 0, localizer),
      })}
      action={action}
    />
  );
}

export function MemberSection(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { members } = useOverview().data;
  const { countAllMembers } = useActions();
  return (
    <Section title={t('target.people')}>
      <WhoLeftBanner
        action={{ label: t('household.nobodyLeft'), onPress: () => countAllMembers() }}
      />
      <ListCard>
        {numberMembers(members).map((member) => (
          <ListRow
            key={member.id}
            icon={PERSON_ICONS[member.category]}
            title={getMemberName(member, localizer)}
            description={joinLabels([
              member.name ? t(`people.${member.category}`) : null,
              ...member.specialNeeds,
            ])}
            onPress={() => router.navigate(`/member/${member.id}`)}
          />
        ))}
        <AddRow label={t('household.addMember')} onPress={() => router.navigate('/member/new')} />
      </ListCard>
    </Section>
  );
}
