import type { StaticScreenProps } from '@react-navigation/native';
import { getProfile } from '@runback/core/api/people';
import type { Person } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileBody } from '../../components/profile/ProfileBody';
import { IconButton, MenuSheet, Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useBlockMenuItem } from '../../hooks/useBlockMenuItem';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getDisplayName } from '../../utils/displayName';

function PersonMenu({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const createBlockItem = useBlockMenuItem();
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.onOpen} />
      <MenuSheet {...menu} title={getDisplayName(person)} items={[createBlockItem(person)]} />
    </>
  );
}

export function PersonScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const isCurrentUser = useAccount().userId === id;
  const profileQuery = useApiQuery(getProfile, { params: { id } }, ALWAYS_STALE);
  const profile = profileQuery.data;
  return (
    <Screen
      actions={profile && !profile.isBlocked && !isCurrentUser && <PersonMenu person={profile.person} />}
    >
      <ProfileBody query={profileQuery} />
    </Screen>
  );
}
