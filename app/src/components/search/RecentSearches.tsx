import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { EmptyState, Icon, ListRow, Section, TextButton } from '../ui';

interface RecentSearchesProps {
  searches: string[];
  onSelect: (searchText: string) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps): ReactNode {
  const { t } = useTranslation();
  if (searches.length === 0)
    return (
      <EmptyState icon="disc-outline" title={t('search.promptTitle')} message={t('search.promptMessage')} />
    );
  return (
    <Section
      title={t('search.recent')}
      accessory={<TextButton label={t('search.clearRecent')} onPress={onClear} />}
    >
      {searches.map((text) => (
        <ListRow
          key={text}
          title={text}
          leading={<Icon name="time-outline" color={colors.textMuted} />}
          onPress={() => onSelect(text)}
        />
      ))}
    </Section>
  );
}
