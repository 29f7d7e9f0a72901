import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AddRow } from '@/components/ui/add-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { PERSON_ICONS } from '@/constants/icons';
import { numberMembers } from '@/domain/people';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';
import { getMemberName } from '@/i18n/household-labels';
import { joinLabels } from '@/i18n/join-labels';

import { WhoLeftBanner } from './who-left-banner';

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
