/** Reaches the phone's H.264 encoder through WebCodecs in a WebView, which exists only during a render. */
import uniqueId from 'lodash/uniqueId';
import { createRef, type ReactNode } from 'react';
import type { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';
import type { VideoEncoder, VideoFormat, VideoWriter } from '../../src/services/interfaces/videoEncoder';
import { createEncoderPageClient, type EncoderPageClient } from './encoderPageClient';
import { EncoderWebView } from './EncoderWebView';
import { openVideoFile } from './videoFile';

interface EncoderSession {
  /** Gives each video a new page, even when one starts in the same React update as another closes. */
  key: string;
  client: EncoderPageClient;
}

const sessionStore = createStore<{ session: EncoderSession | null }>(() => ({ session: null }));
const webViewRef = createRef<WebView>();

function Host(): ReactNode {
  const { session } = useStore(sessionStore);
  return session && <EncoderWebView key={session.key} ref={webViewRef} client={session.client} />;
}

async function startVideo(fileName: string, format: VideoFormat): Promise<VideoWriter> {
  const file = openVideoFile(fileName);
  const client = createEncoderPageClient({
    runScript: (script) => webViewRef.current?.injectJavaScript(script),
    writeChunk: file.writeChunk,
  });
  let isFinished = false;

  function close(): void {
    sessionStore.setState({ session: null });
    file.close();
    if (!isFinished) file.delete();
  }

  sessionStore.setState({ session: { key: uniqueId(), client } });
  try {
    await client.waitUntilReady();
    await client.sendRequest({ type: 'start', format });
  } catch (error) {
    close();
    throw error;
  }

  return {
    addFrames: (update) => client.sendRequest({ type: 'addFrames', update }),
    async finishVideo() {
      await client.sendRequest({ type: 'finish' });
      isFinished = true;
      return file.uri;
    },
    close,
  };
}

export const webViewEncoder: VideoEncoder = { Host, startVideo };
