/** The form for a new or an existing list. Nothing is sent before Save. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { MAX_LIST_ITEMS, MAX_LIST_TITLE_LENGTH } from '@runback/core/albumList';
import {
  type AlbumList,
  createList,
  getList,
  type ListItem,
  listTitle,
  updateList,
} from '@runback/core/api/lists';
import type { AlbumCard } from '@runback/core/api/shapes';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useAccount } from '../../contexts/AccountContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSaveAndExit } from '../../hooks/useSaveAndExit';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { getFieldProps } from '../../utils/formFields';
import { AlbumPickerSheet } from '../album/AlbumPickerSheet';
import { Button, FieldError, Notice, Row, ScreenFooter, Text, TextField, UnsavedChangesGuard } from '../ui';
import { SortableAlbums } from './SortableAlbums';

type ListValues = Pick<AlbumList, 'title' | 'kind' | 'items'>;

interface ListEditorProps {
  /** Omitted for a new list. */
  listId?: string;
  initialValues: ListValues;
}

export function ListEditor({ listId, initialValues }: ListEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi, cache } = useAccount();
  const albumPicker = useDisclosure();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function saveList({ title, kind, items }: ListValues): Promise<AlbumList> {
    const body = { title, kind, items: items.map(({ album, tier }) => ({ albumId: album.id, tier })) };
    return listId ? callApi(updateList, { params: { id: listId }, body }) : callApi(createList, { body });
  }

  function showSavedList(list: AlbumList): void {
    cache.setReply(getList, { params: { id: list.id } }, list);
    showToast(t('lists.saved'));
    if (listId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('List', { id: list.id }));
  }

  const saveMutation = useSaveAndExit(saveList, showSavedList);
  const form = useFormik({
    initialValues,
    validate({ title }) {
      if (listTitle.safeParse(title).success) return {};
      return {
        title: title.trim()
          ? t('lists.titleTooLong', { limit: MAX_LIST_TITLE_LENGTH })
          : t('lists.titleBlank'),
      };
    },
    onSubmit: (values) => saveMutation.mutate(values),
  });
  const { setFieldValue } = form;
  const { title, kind, items } = form.values;
  const isFull = items.length >= MAX_LIST_ITEMS;

  function setItems(newItems: ListItem[]): void {
    void setFieldValue('items', newItems);
  }

  function isAddable({ id }: AlbumCard): boolean {
    return !items.some(({ album }) => album.id === id);
  }

  function addAlbum(album: AlbumCard): void {
    setItems([...items, { album, tier: null }]);
    showToast(t('lists.added'));
  }

  function handleSavePress(): void {
    // In a long list the title's error would be off screen.
    if (!listTitle.safeParse(title).success) scrollRef.current?.scrollTo({ y: 0 });
    form.handleSubmit();
  }

  return (
    <>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <TextField {...getFieldProps(form, 'title')} label={t('lists.titleField')} returnKeyType="done" />
        {isFull && (
          <Notice icon="information-circle-outline" message={t('lists.full', { limit: MAX_LIST_ITEMS })} />
        )}
        {items.length === 0 ? (
          <Notice icon="disc-outline" message={t('lists.noAlbums')} />
        ) : (
          <>
            <Text variant="caption">{t('lists.reorderHint')}</Text>
            <SortableAlbums kind={kind} items={items} scrollRef={scrollRef} onChange={setItems} />
          </>
        )}
      </Animated.ScrollView>
      <ScreenFooter>
        <FieldError message={saveMutation.isError && getErrorMessage(saveMutation.error)} />
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon="add"
            label={t('lists.addAlbum')}
            isDisabled={isFull}
            onPress={albumPicker.onOpen}
          />
          <Button
            fill
            label={t('lists.save')}
            requiresNetwork
            isLoading={saveMutation.isPending}
            onPress={handleSavePress}
          />
        </Row>
      </ScreenFooter>
      <AlbumPickerSheet
        {...albumPicker}
        title={t('lists.addAlbum')}
        isSelectable={isAddable}
        onSelect={addAlbum}
      />
      <UnsavedChangesGuard hasChanges={form.dirty && !saveMutation.isSuccess} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
