/** The app's side of the encoder protocol, for one video. After a failure, every call rejects with it. */
import { toByteArray } from 'base64-js';
import { toVideoError, VideoError } from '../../src/services/interfaces/videoEncoder';
import { type EncoderMessage, type EncoderRequest, REQUEST_HANDLER_NAME } from './encoderProtocol';
import type { FileChunk } from './mp4Encoder';

export const RESPONSE_TIMEOUT_MS = 30_000;

interface ClientOptions {
  runScript: (script: string) => void;
  writeChunk: (chunk: FileChunk) => void;
}

export interface EncoderPageClient {
  /** Call it before the page loads. */
  waitUntilReady: () => Promise<void>;
  sendRequest: (request: EncoderRequest) => Promise<void>;
  /** Receives each string that the page posts. */
  handleMessage: (data: string) => void;
  handleFailure: (error: VideoError) => void;
}

export function createEncoderPageClient({ runScript, writeChunk }: ClientOptions): EncoderPageClient {
  let pending: { resolve: () => void; reject: (error: VideoError) => void } | undefined;
  let failure: VideoError | undefined;

  function handleFailure(error: VideoError): void {
    failure ??= error;
    pending?.reject(failure);
  }

  function handleTimeout(): void {
    handleFailure(
      new VideoError('interrupted', `The encoder page did not respond in ${RESPONSE_TIMEOUT_MS} ms`),
    );
  }

  function waitUntilReady(): Promise<void> {
    if (failure) return Promise.reject(failure);
    const timeout = setTimeout(handleTimeout, RESPONSE_TIMEOUT_MS);
    return new Promise<void>((resolve, reject) => {
      pending = { resolve, reject };
    }).finally(() => clearTimeout(timeout));
  }

  function handleChunk(position: number, base64: string): void {
    try {
      writeChunk({ position, data: toByteArray(base64) });
    } catch (error) {
      handleFailure(toVideoError(error, 'storage'));
    }
  }

  return {
    waitUntilReady,
    handleFailure,
    sendRequest(request) {
      // WKWebView reports an error for a script whose result is a promise.
      runScript(`${REQUEST_HANDLER_NAME}(${JSON.stringify(request)}); true;`);
      return waitUntilReady();
    },
    handleMessage(data) {
      const message = JSON.parse(data) as EncoderMessage;
      if (message.type === 'ready') pending?.resolve();
      else if (message.type === 'chunk') handleChunk(message.position, message.base64);
      else handleFailure(new VideoError(message.code, message.description));
    },
  };
}
