import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceInput, required } from 'react-admin';

interface AlbumInputProps {
  /** The form field that holds the album's id. */
  source: string;
  label?: string;
  helperText?: string;
  /** Limits the choices to albums with this status. */
  status?: AlbumCard['status'];
}

function formatChoice({ title, artistCredit }: AlbumCard): string {
  return `${title} · ${artistCredit}`;
}

/** A required field that searches the catalogue by title or artist. */
export function AlbumInput({ source, label = 'Album', helperText, status }: AlbumInputProps): ReactElement {
  return (
    <ReferenceInput source={source} reference="albums" filter={{ status }}>
      <AutocompleteInput
        label={label}
        helperText={helperText}
        optionText={formatChoice}
        validate={required()}
      />
    </ReferenceInput>
  );
}
