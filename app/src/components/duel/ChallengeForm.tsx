/** The second step of a new duel: blind, or a chosen album. */
import { previewDuel } from '@runback/core/api/duels';
import { getProfile } from '@runback/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useCreateDuel } from '../../hooks/useCreateDuel';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { AlbumPickerSheet } from '../album/AlbumPickerSheet';
import { AlbumRow } from '../album/AlbumRow';
import { PersonRow } from '../person/PersonRow';
import {
  Button,
  Chevron,
  Column,
  Notice,
  QueryScrollView,
  QueryView,
  RadioCard,
  RowsSkeleton,
  ScreenFooter,
  Text,
  TextButton,
} from '../ui';

interface AlbumPreviewProps {
  albumId: string;
  opponentId: string;
  opponentName: string;
  onPress: () => void;
}

function AlbumPreview({ albumId, opponentId, opponentName, onPress }: AlbumPreviewProps): ReactNode {
  const { t } = useTranslation();
  const previewQuery = useApiQuery(
    previewDuel,
    { params: { id: albumId }, query: { opponentId } },
    ALWAYS_STALE,
  );
  return (
    <QueryView query={previewQuery} skeleton={<RowsSkeleton rowCount={1} />}>
      {({ album, iHaveRated, rivalHasRated, otherRatings }) => (
        <Column gap="sm">
          <AlbumRow album={album} trailing={<Chevron />} onPress={onPress} />
          {!iHaveRated && !rivalHasRated && (
            <Notice icon="sparkles-outline" message={t('duels.neitherRated')} />
          )}
          {iHaveRated && <Notice icon="checkmark-circle-outline" message={t('duels.iRated')} />}
          {rivalHasRated && (
            <Notice icon="checkmark-circle-outline" message={t('duels.rivalRated', { name: opponentName })} />
          )}
          {otherRatings === 0 && (
            <Notice icon="warning-outline" iconColor={colors.warning} message={t('duels.noOtherRatings')} />
          )}
        </Column>
      )}
    </QueryView>
  );
}

interface ChallengeFormProps {
  opponentId: string;
  /** `undefined` selects a blind duel. */
  albumId: string | undefined;
  onChangeAlbum: (albumId: string | undefined) => void;
  onClearOpponent: () => void;
}

export function ChallengeForm({
  opponentId,
  albumId,
  onChangeAlbum,
  onClearOpponent,
}: ChallengeFormProps): ReactNode {
  const { t } = useTranslation();
  const opponentQuery = useApiQuery(getProfile, { params: { id: opponentId } });
  const createMutation = useCreateDuel();
  const albumPicker = useDisclosure();

  return (
    <>
      <QueryScrollView query={opponentQuery}>
        {({ person }) => (
          <>
            <PersonRow
              person={person}
              action={<TextButton label={t('duels.changeFriend')} onPress={onClearOpponent} />}
            />
            <Column gap="sm" role="radiogroup">
              <RadioCard
                title={t('duels.mode.blind.name')}
                description={t('duels.mode.blind.description')}
                isSelected={!albumId}
                onSelect={() => onChangeAlbum(undefined)}
              />
              <RadioCard
                title={t('duels.mode.open.name')}
                description={t('duels.mode.open.description')}
                isSelected={Boolean(albumId)}
                onSelect={albumPicker.onOpen}
              />
            </Column>
            {albumId !== undefined && (
              <AlbumPreview
                albumId={albumId}
                opponentId={opponentId}
                opponentName={getDisplayName(person)}
                onPress={albumPicker.onOpen}
              />
            )}
            <Text variant="caption">{t('duels.howItWorks')}</Text>
          </>
        )}
      </QueryScrollView>
      <ScreenFooter>
        <Button
          size="large"
          icon="flash"
          label={t('duels.send')}
          requiresNetwork
          isLoading={createMutation.isPending}
          onPress={() => createMutation.mutate({ body: { opponentId, albumId } })}
        />
      </ScreenFooter>
      <AlbumPickerSheet
        {...albumPicker}
        title={t('duels.pickAlbum')}
        isSelectable={({ status }) => status !== 'announced'}
        onSelect={({ id }) => onChangeAlbum(id)}
      />
    </>
  );
}
