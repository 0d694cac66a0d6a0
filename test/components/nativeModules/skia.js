/**
 * Skia's own Jest mock: its components render as plain views, and the `Skia` API draws with CanvasKit.
 * Skia's test environment cannot be combined with jest-expo's, so CanvasKit is loaded in a hook instead.
 */
import '@shopify/react-native-skia/jestSetup';

// The mock keeps a reference to this object when a test file is imported, which is before any hook runs.
global.CanvasKit = {};

global.beforeAll(async () => {
  // CanvasKit creates a UTF-16 decoder while it loads, and Expo's TextDecoder supports only UTF-8.
  const expoTextDecoder = global.TextDecoder;
  global.TextDecoder = require('node:util').TextDecoder;
  Object.assign(global.CanvasKit, await require('canvaskit-wasm/bin/full/canvaskit')());
  global.TextDecoder = expoTextDecoder;
});
