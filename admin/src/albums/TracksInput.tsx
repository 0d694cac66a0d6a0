import { Box, Stack } from '@mui/material';
import { trackValues } from '@runback/core/api/console';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  BooleanInput,
  NumberInput,
  SimpleFormIterator,
  SimpleFormIteratorClasses,
  TextInput,
} from 'react-admin';
import { MediaInput } from '../components/MediaInput';
import { validateWith } from '../components/validateWith';
import { FIELD_LABELS } from './albumLabels';

const { shape } = trackValues;

// By default a row's buttons appear only on hover, where a keyboard cannot reach them.
const ITERATOR_STYLE = {
  [`& .${SimpleFormIteratorClasses.action}`]: { visibility: 'visible', whiteSpace: 'nowrap' },
};

function formatSeconds(durationMs: number | null | undefined): number | '' {
  return typeof durationMs === 'number' ? Math.round(durationMs / 1000) : '';
}

function parseSeconds(seconds: number | string | null): number | null {
  return seconds === null || seconds === '' ? null : Math.round(Number(seconds) * 1000);
}

export function TracksInput(): ReactElement {
  return (
    <ArrayInput source="tracks" label={FIELD_LABELS.tracks}>
      <SimpleFormIterator disableClear getItemLabel={(index) => String(index + 1)} sx={ITERATOR_STYLE}>
        <Box sx={{ display: 'grid', gridTemplateColumns: '3fr 2fr 72px 96px', columnGap: 1 }}>
          <TextInput
            source="title"
            label="Track title"
            helperText={false}
            validate={validateWith(shape.title)}
          />
          <TextInput source="featuring" helperText={false} validate={validateWith(shape.featuring)} />
          <NumberInput
            source="disc"
            defaultValue={1}
            helperText={false}
            validate={validateWith(shape.disc)}
          />
          <NumberInput
            source="durationMs"
            label="Seconds"
            format={formatSeconds}
            parse={parseSeconds}
            helperText={false}
            validate={validateWith(shape.durationMs)}
          />
        </Box>
        <Stack direction="row" spacing={2} sx={{ alignItems: 'center', pl: 1 }}>
          <BooleanInput source="isInterludeHint" label="Skit or interlude" helperText={false} />
          <MediaInput source="previewUrl" kind="audio" />
        </Stack>
      </SimpleFormIterator>
    </ArrayInput>
  );
}
