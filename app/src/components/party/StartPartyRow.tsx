import { useNavigation } from '@react-navigation/native';
import type { Album } from '@runback/core/api/catalogue';
import { createParty, getParty } from '@runback/core/api/parties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { colors } from '../../theme';
import { LinkRow } from '../ui';

export function StartPartyRow({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cache } = useAccount();
  const createMutation = useApiMutation(createParty, {
    onSuccess(party) {
      const params = { id: party.id };
      cache.setReply(getParty, { params }, party);
      navigation.navigate('Party', params);
    },
  });

  return (
    <LinkRow
      icon="headset"
      iconColor={colors.accent}
      title={t(createMutation.isPending ? 'party.opening' : 'party.startRow')}
      onPress={() => createMutation.mutate({ body: { albumId: album.id } })}
    />
  );
}
