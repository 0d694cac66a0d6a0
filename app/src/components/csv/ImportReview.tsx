/** Lists what a CSV file matched and what it did not, then imports the matches as drafts. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { importSheet, type SheetReport } from '@runback/core/api/sheets';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { colors } from '../../theme';
import { SaveAllButton } from '../drafts/SaveAllButton';
import { Button, EmptyState, List, Notice, Screen, SegmentedControl, TextButton } from '../ui';
import { MatchRow, ProblemRow } from './ReportRows';

export interface CsvPreview {
  fileName: string;
  bytes: ArrayBuffer;
  report: SheetReport;
}

export function ImportReview({
  preview,
  onCancel,
}: {
  preview: CsvPreview;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const importMutation = useApiMutation(importSheet);
  const report = importMutation.data ?? preview.report;
  const { matches, problems } = report;
  const [section, setSection] = useState<keyof SheetReport>(matches.length > 0 ? 'matches' : 'problems');
  const readyAlbumIds = matches.filter(({ isReady }) => isReady).map(({ album }) => album.id);

  function openRatings(filter?: 'drafts'): void {
    navigation.dispatch(StackActions.replace('Ratings', { id: userId, filter }));
  }

  const toolbar = (
    <>
      {importMutation.isSuccess ? (
        <Notice
          icon="checkmark-circle"
          iconColor={colors.accent}
          message={t('csv.imported', { count: matches.length })}
        />
      ) : (
        <Notice
          icon="document-outline"
          message={preview.fileName}
          action={{ label: t('common.cancel'), onPress: onCancel }}
        />
      )}
      <SegmentedControl
        values={['matches', 'problems']}
        selectedValue={section}
        getLabel={(value) => t(`csv.section.${value}`, { count: report[value].length })}
        onSelect={setSection}
      />
    </>
  );
  const footer = importMutation.isSuccess ? (
    <>
      {readyAlbumIds.length > 0 && <SaveAllButton albumIds={readyAlbumIds} onSaved={() => openRatings()} />}
      <TextButton label={t('csv.reviewDrafts')} onPress={() => openRatings('drafts')} />
    </>
  ) : (
    <Button
      size="large"
      label={t('csv.makeDrafts', { count: matches.length })}
      requiresNetwork
      isDisabled={matches.length === 0}
      isLoading={importMutation.isPending}
      onPress={() => importMutation.mutate({ body: preview.bytes })}
    />
  );

  return (
    <Screen title={t('csv.reviewTitle')} toolbar={toolbar} footer={footer}>
      {section === 'matches' && (
        <List
          items={matches}
          getKey={({ album }) => album.id}
          renderItem={(match) => <MatchRow match={match} />}
          empty={
            <EmptyState
              icon="search-outline"
              title={t('csv.noMatchesTitle')}
              message={t('csv.noMatchesMessage')}
            />
          }
        />
      )}
      {section === 'problems' && (
        <List
          items={problems}
          getKey={({ rows, subject, reason }) => [rows[0], subject, reason].join()}
          renderItem={(problem) => <ProblemRow problem={problem} />}
          empty={
            <EmptyState
              icon="checkmark-done-outline"
              title={t('csv.noProblemsTitle')}
              message={t('csv.noProblemsMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}
