import type { ComponentType } from 'react';

export interface VideoFormat {
  width: number;
  height: number;
  frameRate: number;
  frameCount: number;
  /** Bits per second. */
  bitrate: number;
}

/** Replaces a full-width strip of the previous frame. The first update covers the whole frame. */
export interface FrameUpdate {
  jpegBase64: string;
  /** The strip's distance from the top of the frame, in pixels. */
  top: number;
  /** The number of consecutive frames that show the result. */
  frameCount: number;
}

/** One H.264 MP4 file in progress. Await each call before the next. Calls reject with `VideoError`. */
export interface VideoWriter {
  addFrames: (update: FrameUpdate) => Promise<void>;
  /** Resolves with the URI of the file. */
  finishVideo: () => Promise<string>;
  /** Releases the encoder, and deletes the file unless it was finished. */
  close: () => void;
}

export interface VideoEncoder {
  /** Displays nothing, and must stay mounted from `startVideo` until `close`. */
  Host: ComponentType;
  /** Overwrites an earlier temporary file with the same `fileName`. */
  startVideo: (fileName: string, format: VideoFormat) => Promise<VideoWriter>;
}

/**
 * - `unsupported`: the device has no WebCodecs encoder.
 * - `encoding`: the encoder rejected the format or failed on a frame.
 * - `interrupted`: the encoder's process ended or stopped responding.
 * - `storage`: the file could not be written.
 */
export type VideoErrorCode = 'unsupported' | 'encoding' | 'interrupted' | 'storage';

export class VideoError extends Error {
  readonly code: VideoErrorCode;

  constructor(code: VideoErrorCode, message: string) {
    super(message);
    this.name = 'VideoError';
    this.code = code;
  }
}

/** Returns `error` itself if it is already a `VideoError`. */
export function toVideoError(error: unknown, code: VideoErrorCode): VideoError {
  return error instanceof VideoError ? error : new VideoError(code, String(error));
}
