/** The script of the page in the hidden WebView. scripts/buildEncoderPage.js bundles it. */
import { fromByteArray } from 'base64-js';
import { toVideoError } from '../../src/services/interfaces/videoEncoder';
import { type EncoderMessage, type EncoderRequest, REQUEST_HANDLER_NAME } from './encoderProtocol';
import { createMp4Encoder, type FileChunk, type Mp4Encoder } from './mp4Encoder';

declare const ReactNativeWebView: { postMessage: (data: string) => void };

let encoder: Mp4Encoder | undefined;

function sendMessage(message: EncoderMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function sendChunk({ position, data }: FileChunk): void {
  sendMessage({ type: 'chunk', position, base64: fromByteArray(data) });
}

function getEncoder(): Mp4Encoder {
  if (!encoder) throw new Error('The first request must have the type "start"');
  return encoder;
}

async function handleRequest(request: EncoderRequest): Promise<void> {
  try {
    if (request.type === 'start') encoder = await createMp4Encoder(request.format, sendChunk);
    else if (request.type === 'addFrames') await getEncoder().addFrames(request.update);
    else await getEncoder().finishVideo();
    sendMessage({ type: 'ready' });
  } catch (error) {
    const { code, message } = toVideoError(error, 'encoding');
    sendMessage({ type: 'error', code, description: message });
  }
}

Object.assign(globalThis, { [REQUEST_HANDLER_NAME]: handleRequest });
sendMessage({ type: 'ready' });
