/** The browser entry point. Skia's modules read CanvasKit at import time, so the app is imported after it loads. */
import 'expo';
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

async function loadApp(): Promise<void> {
  const canvasKit = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm') as number);
  await LoadSkiaWeb({ locateFile: () => canvasKit.uri });
  await import('./registerApp');
}

void loadApp();
