import { useNavigation } from '@react-navigation/native';
import { LIST_KINDS } from '@runback/core/albumList';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, type ButtonProps, MenuSheet } from '../ui';

export function NewListButton(buttonProps: Pick<ButtonProps, 'size' | 'variant'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  return (
    <>
      <Button {...buttonProps} icon="add" label={t('lists.create')} onPress={menu.onOpen} />
      <MenuSheet
        {...menu}
        title={t('lists.create')}
        items={LIST_KINDS.map((kind) => ({
          icon: kind === 'tier' ? 'layers-outline' : 'list-outline',
          label: t(`lists.kind.${kind}`),
          detail: t(`lists.kindDetail.${kind}`),
          onSelect: () => navigation.navigate('NewList', { kind }),
        }))}
      />
    </>
  );
}
