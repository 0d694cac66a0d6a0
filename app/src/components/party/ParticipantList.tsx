import type { PartyRoom } from '@runback/core/api/parties';
import type { TrackValue } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getScoreColor } from '../../theme';
import { formatTrackValue } from '../../utils/formatNumbers';
import { PersonRow } from '../person/PersonRow';
import { Section, Text } from '../ui';

interface ParticipantListProps {
  title: string;
  room: PartyRoom;
  /** Without it, the rows have no score. */
  getValue?: (userId: string) => TrackValue;
}

export function ParticipantList({ title, room, getValue }: ParticipantListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      {room.participants.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          detail={person.id === room.hostId ? t('party.host') : undefined}
          trailing={
            getValue && (
              <Text variant="heading" color={getScoreColor(getValue(person.id))} isFigure>
                {formatTrackValue(getValue(person.id))}
              </Text>
            )
          }
        />
      ))}
    </Section>
  );
}
