// A worklet that calls a plain function works in a browser, which has one thread, and throws on a
// phone's UI thread. This module finds such calls from the metadata that the Babel plugin attaches.
import { appendFileSync } from 'node:fs';

const CLOSURE_NAMES_PATTERN = /\[([\w$,]+)\]=this\.__closure/;

const recordedWorklets = new Set();
const recordedHashes = new Set();

/** Records each of our worklets as it is created, including gesture and animation callbacks. */
export function startRecordingWorklets(): void {
  // eslint-disable-next-line no-extend-native -- The plugin's assignment is the only creation hook.
  Object.defineProperty(Function.prototype, '__initData', {
    set(initData) {
      Object.defineProperty(this, '__initData', {
        value: initData,
        writable: true,
        enumerable: true,
        configurable: true,
      });
      if (initData.location.includes('node_modules')) return;
      recordedWorklets.add(this);
      recordedHashes.add(this.__workletHash);
    },
  });
}

/** `worklet-coverage/global-teardown.js` compares these with the worklets in the sources. */
export function logRecordedWorklets(): void {
  appendFileSync(process.env.WORKLET_LOG_PATH, `${[...recordedHashes].join('\n')}\n`);
}

/** Under Jest these libraries export plain functions in place of their phone worklets. */
function isLibraryFunction(value): boolean {
  return ['react-native-reanimated', 'react-native-worklets'].some(
    (packageName) => jest.requireActual(packageName)[value.name] === value,
  );
}

function findPlainCalls(worklet): string[] {
  const { code } = worklet.__initData;
  const closureNames = CLOSURE_NAMES_PATTERN.exec(code)?.[1].split(',') ?? [];
  return closureNames
    .filter((name, index) => {
      const value = worklet.__closure[index];
      const isPlainFunction =
        typeof value === 'function' && !value.__workletHash && !isLibraryFunction(value);
      // Passing a plain function to `scheduleOnRN` is allowed; calling it is not.
      return isPlainFunction && new RegExp(`(?<![\\w.])${name}(\\?\\.)?\\(`).test(code);
    })
    .map((name) => `Worklet ${worklet.name} calls plain function ${name}`);
}

/** Checks the worklets recorded since the previous call. */
export function takeWorkletViolations(): string[] {
  const violations = new Set([...recordedWorklets].flatMap(findPlainCalls));
  recordedWorklets.clear();
  return [...violations];
}

/** Wraps the gesture hooks to skip callbacks with `runOnJS`, which never reach the UI thread. */
export function exemptJavaScriptGestures(gestureHandler) {
  // A proxy, because copying the exports would trigger their deprecation warnings.
  return new Proxy(gestureHandler, {
    get(exports, name) {
      if (!/^use\w+Gesture$/.test(String(name))) return exports[name];
      return (config) => {
        if (config?.runOnJS) {
          for (const value of Object.values(config)) recordedWorklets.delete(value);
        }
        return exports[name](config);
      };
    },
  });
}
