import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, TextButton } from '../ui';

interface PreviewSectionProps extends PropsWithChildren {
  title: string;
  /** The screen with the whole list. */
  screen: 'NewReleases' | 'ComingSoon';
}

/** A `Section` with a "See all" button. */
export function PreviewSection({ title, screen, children }: PreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllButton = (
    <TextButton
      label={t('discover.seeAll')}
      accessibilityLabel={t('discover.seeAllLabel', { title })}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Section title={title} accessory={seeAllButton}>
      {children}
    </Section>
  );
}
