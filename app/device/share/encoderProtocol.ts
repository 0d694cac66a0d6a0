/** The messages between the app and the encoder page. Only one request is pending at a time. */
import type { FrameUpdate, VideoErrorCode, VideoFormat } from '../../src/services/interfaces/videoEncoder';

/** The global function of the page that receives each request. */
export const REQUEST_HANDLER_NAME = 'handleEncoderRequest';

export type EncoderRequest =
  { type: 'start'; format: VideoFormat } | { type: 'addFrames'; update: FrameUpdate } | { type: 'finish' };

/** The page sends `ready` when it has loaded, and again after each request that succeeds. */
export type EncoderMessage =
  | { type: 'ready' }
  | { type: 'chunk'; position: number; base64: string }
  | { type: 'error'; code: VideoErrorCode; description: string };
