import { COUNTRY_NAMES, countryName } from '@runback/core/countries';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors, radii, spacing } from '../../theme';
import { matchesSearch } from '../../utils/formatText';
import { NoSearchResults } from '../search/NoSearchResults';
import { Column, FieldError, Icon, List, ListRow, Row, SearchSheetBody, Sheet, Text, Touchable } from '../ui';

const COUNTRIES = sortBy(
  [...COUNTRY_NAMES].map(([code, name]) => ({ code, name })),
  ({ name }) => deburr(name),
);

function CountryPicker({ onSelect }: { onSelect: (countryCode: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <SearchSheetBody label={t('onboarding.searchCountries')} value={searchText} onChangeText={setSearchText}>
      <List
        items={COUNTRIES.filter(({ code, name }) => matchesSearch(`${name} ${code}`, searchText))}
        getKey={({ code }) => code}
        renderItem={({ code, name }) => <ListRow title={name} onPress={() => onSelect(code)} />}
        empty={<NoSearchResults />}
      />
    </SearchSheetBody>
  );
}

interface CountryFieldProps {
  /** An ISO 3166-1 alpha-2 code, or the empty string. */
  countryCode: string;
  hint: string;
  error: string | undefined;
  onChange: (countryCode: string) => void;
}

export function CountryField({ countryCode, hint, error, onChange }: CountryFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t('onboarding.country');
  const valueText = countryCode ? countryName(countryCode) : t('onboarding.chooseCountry');

  function selectCountry(code: string): void {
    onChange(code);
    sheet.onClose();
  }

  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={sheet.onOpen} style={styles.field}>
        <Row justify="space-between">
          <Text color={countryCode ? colors.text : colors.textMuted}>{valueText}</Text>
          <Icon name="chevron-down" size={18} color={colors.textMuted} />
        </Row>
      </Touchable>
      {error ? <FieldError message={error} /> : <Text variant="caption">{hint}</Text>}
      <Sheet {...sheet} title={label} hasOwnScrolling>
        <CountryPicker onSelect={selectCountry} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.control,
  },
});
