import { MAX_QUERY_LENGTH } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './TextField';

export interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" size={18} color={colors.textMuted} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color={colors.textMuted}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
