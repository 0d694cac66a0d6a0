/** Whether the draft is synced, how it moves the saved score, and the Discard button. */
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { colors, TOUCH_TARGET_SIZE } from '../../theme';
import { formatOptionalScore } from '../../utils/formatNumbers';
import { Confirmation, Icon, type IconName, Row, Text, TextButton } from '../ui';

const STATUS_ICONS = {
  empty: 'options-outline',
  saved: 'checkmark-circle-outline',
  local: 'phone-portrait-outline',
  synced: 'cloud-done-outline',
} satisfies Record<string, IconName>;

interface DraftStatusProps {
  editorState: RatingEditorState;
  score: number | null;
  savedScore: number | undefined;
}

function getStatus({ editorState, savedScore }: DraftStatusProps): keyof typeof STATUS_ICONS {
  if (editorState.hasChanges) return editorState.isSynced ? 'synced' : 'local';
  return savedScore === undefined ? 'empty' : 'saved';
}

export function DraftStatus(props: DraftStatusProps): ReactNode {
  const {
    editorState: { editor, hasChanges },
    score,
    savedScore,
  } = props;
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const status = getStatus(props);

  return (
    <Row gap="sm" style={styles.row}>
      <Icon name={STATUS_ICONS[status]} size={16} color={colors.textSecondary} />
      <Text variant="caption" style={styles.status}>
        {t(`rate.status.${status}`)}
      </Text>
      {savedScore !== undefined && score !== savedScore && (
        <Text variant="captionStrong" color={colors.opponent} isFigure>
          {t('rate.change', { from: formatScore(savedScore), to: formatOptionalScore(score) })}
        </Text>
      )}
      {hasChanges && (
        <TextButton label={t('rate.discard')} color={colors.textSecondary} onPress={confirmation.onOpen} />
      )}
      <Confirmation
        {...confirmation}
        {...t('rate.discardConfirmation', { returnObjects: true })}
        onConfirm={editor.discardDraft}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
  status: { flex: 1 },
});
