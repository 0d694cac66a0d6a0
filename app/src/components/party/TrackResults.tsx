import type { RoomResults } from '@runback/core/api/parties';
import type { TrackValue } from '@runback/core/score';
import keyBy from 'lodash/keyBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EditorRow } from '../../hooks/useRatingEditor';
import { colors, getScoreColor, spacing } from '../../theme';
import { formatTrackValue } from '../../utils/formatNumbers';
import type { OpenTrackSheet } from '../rate/TrackSheets';
import { Row, Section, Text, Touchable } from '../ui';

interface TrackResultsProps {
  title: string;
  rows: EditorRow[];
  results: RoomResults | null;
  onOpenSheet: OpenTrackSheet;
}

function ValueCell({ value }: { value: TrackValue }): ReactNode {
  return (
    <Text variant="bodyStrong" color={getScoreColor(value)} align="right" isFigure style={styles.cell}>
      {formatTrackValue(value)}
    </Text>
  );
}

/** The room's mean beside the user's own score. Pressing a row edits that score. */
export function TrackResults({ title, rows, results, onOpenSheet }: TrackResultsProps): ReactNode {
  const { t } = useTranslation();
  const meansByTrackId = keyBy(results?.trackMeans, 'trackId');
  if (rows.length === 0) return null;

  const columnLabels = (
    <Row>
      {[t('party.summary.room'), t('common.you')].map((label) => (
        <Text key={label} variant="label" align="right" isFigure style={styles.cell}>
          {label}
        </Text>
      ))}
    </Row>
  );
  return (
    <Section title={title} accessory={columnLabels}>
      {rows.map(({ track, value }) => {
        const mean = meansByTrackId[track.id]?.mean;
        const label = t('party.summary.trackLabel', {
          title: track.title,
          room: formatTrackValue(mean),
          mine: formatTrackValue(value),
        });
        return (
          <Touchable
            key={track.id}
            aria-label={label}
            onPress={() => onOpenSheet('score', track.id)}
            style={styles.row}
          >
            <Row>
              <Text numberOfLines={2} style={styles.title}>
                {track.title}
              </Text>
              <ValueCell value={mean} />
              <ValueCell value={value} />
            </Row>
          </Touchable>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.control,
  },
  title: { flex: 1 },
  cell: { width: 56 },
});
