/** Picks an album by search. Before anything is typed it lists the most rated albums. */
import { type ListedAlbum, listPopularAlbums } from '@runback/core/api/catalogue';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSearch } from '../../hooks/useSearch';
import { NoSearchResults } from '../search/NoSearchResults';
import { QueryView, ScrollBody, SearchSheetBody, Sheet, type SheetControls } from '../ui';
import { AlbumRow } from './AlbumRow';
import { AlbumScore } from './AlbumScore';

interface AlbumPickerProps {
  onSelect: (album: ListedAlbum) => void;
  /** Albums for which this returns false are not listed. */
  isSelectable?: (album: ListedAlbum) => boolean;
}

function AlbumPicker({ onSelect, isSelectable }: AlbumPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useSearch(searchText);
  const popularQuery = useApiQuery(listPopularAlbums, {});

  function renderAlbums(albums: ListedAlbum[]): ReactNode {
    const selectableAlbums = isSelectable ? albums.filter(isSelectable) : albums;
    if (selectableAlbums.length === 0) return <NoSearchResults />;
    return selectableAlbums.map((album) => (
      <AlbumRow
        key={album.id}
        album={album}
        trailing={<AlbumScore score={album.myScore} />}
        onPress={() => onSelect(album)}
      />
    ));
  }

  return (
    <SearchSheetBody label={t('search.albumsLabel')} value={searchText} onChangeText={setSearchText}>
      <ScrollBody contentContainerStyle={{ gap: 0 }}>
        {searchText.trim() ? (
          <QueryView query={searchQuery}>{({ albums }) => renderAlbums(albums)}</QueryView>
        ) : (
          <QueryView query={popularQuery}>{renderAlbums}</QueryView>
        )}
      </ScrollBody>
    </SearchSheetBody>
  );
}

export function AlbumPickerSheet({
  title,
  isOpen,
  onClose,
  onSelect,
  isSelectable,
}: AlbumPickerProps & SheetControls & { title: string }): ReactNode {
  function selectAlbum(album: ListedAlbum): void {
    onClose();
    onSelect(album);
  }
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} hasOwnScrolling>
      <AlbumPicker onSelect={selectAlbum} isSelectable={isSelectable} />
    </Sheet>
  );
}
