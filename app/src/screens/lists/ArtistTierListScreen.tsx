/** Starts a tier list from the discography of the artist `id`. */
import type { StaticScreenProps } from '@react-navigation/native';
import { getTierListTemplate } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEditor } from '../../components/lists/ListEditor';
import { QueryFallback, Screen, ScrollBody } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export function ArtistTierListScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const templateQuery = useApiQuery(getTierListTemplate, { params: { id: route.params.id } });
  const template = templateQuery.data;
  return (
    <Screen title={t('lists.newTitle.tier')}>
      {template ? (
        <ListEditor
          initialValues={{
            title: t('lists.artistTitle', { name: template.artist.name }),
            kind: 'tier',
            items: template.albums.map((album) => ({ album, tier: null })),
          }}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={templateQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
