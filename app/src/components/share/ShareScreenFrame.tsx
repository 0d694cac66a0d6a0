import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { PageSkeleton, QueryView, Screen, ScrollBody } from '../ui';

interface ShareScreenFrameProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function ShareSkeleton(): ReactNode {
  return <PageSkeleton imageSize={220} />;
}

/** The preview takes the height that the controls leave, so the body scrolls only with very large text. */
export function ShareScreenFrame<Data>({ query, children }: ShareScreenFrameProps<Data>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('share.title')}>
      <ScrollBody alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <QueryView query={query} skeleton={<ShareSkeleton />}>
          {children}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.md },
});
