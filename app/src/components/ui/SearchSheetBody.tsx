import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SearchField, type SearchFieldProps } from './SearchField';
import { Column } from './Stack';

/** The content of a picker `Sheet`: a pinned search field above scrolling `children`. */
export function SearchSheetBody({ children, ...fieldProps }: PropsWithChildren<SearchFieldProps>): ReactNode {
  return (
    <Column fill gap="sm">
      <View style={styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter },
});
