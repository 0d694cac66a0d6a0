/** Saves complete drafts in bulk, within the quota. */
import { useNavigation } from '@react-navigation/native';
import { type BulkOutcome, MAX_BULK_SAVE, saveReadyDrafts } from '@runback/core/api/sheets';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useInvalidatingMutation } from '../../hooks/useApiMutation';
import { showToast } from '../../services/toasts';
import { joinDetails } from '../../utils/formatText';
import { Button, Text } from '../ui';

export function SaveAllButton({
  albumIds,
  onSaved,
}: {
  albumIds: string[];
  onSaved?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi, drafts } = useAccount();

  async function saveDrafts(): Promise<BulkOutcome[]> {
    await drafts.syncWithServer();
    const outcomes: BulkOutcome[] = [];
    for (const batch of chunk(albumIds, MAX_BULK_SAVE)) {
      const results = await callApi(saveReadyDrafts, { body: { albumIds: batch } });
      outcomes.push(...results.map(({ outcome }) => outcome));
    }
    return outcomes;
  }

  function reportOutcomes(outcomes: BulkOutcome[]): void {
    const savedCount = outcomes.filter((outcome) => outcome === 'saved').length;
    const unsavedCount = outcomes.length - savedCount;
    showToast(
      joinDetails(
        t('drafts.savedCount', { count: savedCount }),
        unsavedCount > 0 && t('drafts.unsavedCount', { count: unsavedCount }),
        outcomes.includes('in_duel') && t('drafts.duelSkipped'),
      ),
    );
    onSaved?.();
    if (outcomes.includes('quota_exceeded')) navigation.navigate('Paywall', { reason: 'quota_exceeded' });
  }

  const mutation = useInvalidatingMutation(saveDrafts, { onSuccess: reportOutcomes });
  return (
    <>
      <Button
        size="large"
        label={t('drafts.saveAll', { count: albumIds.length })}
        requiresNetwork
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
      <Text variant="caption" align="center">
        {t('drafts.saveAllHint')}
      </Text>
    </>
  );
}
