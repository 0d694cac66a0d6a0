import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  titleColor?: string;
  /** Displayed opposite the title, such as a `TextButton` or a legend. */
  accessory?: ReactNode;
}

/** A titled group. Without children it serves as a heading row in a `List`. */
export function Section({ title, titleColor, accessory, children }: SectionProps): ReactNode {
  return (
    <View>
      <Row gap="sm" justify="space-between" style={styles.heading}>
        <Text variant="label" role="heading" color={titleColor}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 36 },
});
