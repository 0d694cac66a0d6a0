import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowFrame, type RowFrameProps } from '../ui';
import { PersonView, type PersonViewProps } from './PersonView';

export type PersonRowProps = Pick<PersonViewProps, 'person' | 'detail'> & RowFrameProps;

/** A person in a list. Without `onPress`, pressing it opens their profile. */
export function PersonRow({ person, detail, onPress, ...frameProps }: PersonRowProps): ReactNode {
  const navigation = useNavigation();
  const openProfile = person ? (): void => navigation.navigate('Person', { id: person.id }) : undefined;
  return (
    <RowFrame {...frameProps} onPress={onPress ?? openProfile}>
      <PersonView person={person} detail={detail} />
    </RowFrame>
  );
}
