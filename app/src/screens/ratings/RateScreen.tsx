import type { StaticScreenProps } from '@react-navigation/native';
import { getAlbum } from '@runback/core/api/catalogue';
import type { SaveResult } from '@runback/core/api/ratings';
import { MINUTE_MS } from '@runback/core/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingForm } from '../../components/rate/RatingForm';
import { RatingUnavailable } from '../../components/rate/RatingUnavailable';
import { SaveSummary } from '../../components/rate/SaveSummary';
import { QueryScrollView, Screen } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

/** Long enough that opening this screen from the album page sends no request. */
const ALBUM_STALE_TIME_MS = 10 * MINUTE_MS;

export function RateScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const albumQuery = useApiQuery(
    getAlbum,
    { params: { id: route.params.id } },
    { staleTime: ALBUM_STALE_TIME_MS },
  );
  const [saveResult, setSaveResult] = useState<SaveResult>();
  const album = albumQuery.data;

  if (album && saveResult) return <SaveSummary album={album} result={saveResult} />;
  // Without quota the draft stays editable, and Save opens the Paywall.
  if (album && (album.bar === null || album.bar === 'quota_exceeded'))
    return <RatingForm key={album.id} album={album} onSaved={setSaveResult} />;
  return (
    <Screen title={t('rate.title')}>
      <QueryScrollView query={albumQuery}>
        {({ bar }) => <RatingUnavailable requiresPro={bar === 'pro_required'} />}
      </QueryScrollView>
    </Screen>
  );
}
