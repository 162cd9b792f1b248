const { setFlagsFromString } = require('node:v8');
const { runInNewContext } = require('node:vm');

const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const MAX_HEAP_BYTES = 300_000_000;

function collectGarbage() {
  // The flag defines `gc` only in the contexts that are created after it is set.
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

/**
 * React Native's environment, with a garbage collection before a test file when the heap is large.
 *
 * A file that renders the app leaves hundreds of megabytes of garbage, which V8 lets grow to
 * gigabytes. Freeing such a heap on exit outlasts the 500 ms that Jest gives a worker, and Jest then
 * reports that the worker "has failed to exit gracefully", although no handle is open.
 */
module.exports = class GarbageCollectingEnvironment extends ReactNativeEnvironment {
  // Not in `teardown`: V8 would still be sweeping the last file's garbage when the worker exits.
  async setup() {
    if (process.memoryUsage().heapUsed > MAX_HEAP_BYTES) {
      collectGarbage();
    }
    await super.setup();
  }
};
