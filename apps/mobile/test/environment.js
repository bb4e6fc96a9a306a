const initializeCanvasKit = require('canvaskit-wasm/full');
const NativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Adds CanvasKit, with which Skia's Jest set-up draws for real. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
