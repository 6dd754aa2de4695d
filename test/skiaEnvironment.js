const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const canvasKitPromise = initializeCanvasKit();

/** Provides CanvasKit to Skia's mock. Skia's own environment compiles it for each test file, and never tears a file down. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
