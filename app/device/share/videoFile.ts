import { File, Paths } from 'expo-file-system';
import { toVideoError } from '../../src/services/interfaces/videoEncoder';
import type { FileChunk } from './mp4Encoder';

export interface VideoFile {
  uri: string;
  writeChunk: (chunk: FileChunk) => void;
  close: () => void;
  delete: () => void;
}

/** Creates or truncates `fileName` in the cache directory. */
export function openVideoFile(fileName: string): VideoFile {
  try {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    const handle = file.open();
    return {
      uri: file.uri,
      writeChunk({ position, data }) {
        handle.offset = position;
        handle.writeBytes(data);
      },
      close: () => handle.close(),
      delete: () => file.delete(),
    };
  } catch (error) {
    throw toVideoError(error, 'storage');
  }
}
