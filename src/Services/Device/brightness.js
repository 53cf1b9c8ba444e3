import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {Platform} from 'react-native';

const MAX_LEVEL = 1;
// WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE: follow the system setting.
const ANDROID_SYSTEM_LEVEL = -1;
// setBrightnessLevel resolves before iOS applies the level, so a read within
// this interval after a restore can still return MAX_LEVEL.
const RESTORE_LATENCY_MS = 1000;

async function readOriginalLevel() {
  return Platform.OS === 'android'
    ? ANDROID_SYSTEM_LEVEL
    : getBrightnessLevel();
}

/**
 * Creates the brightness adapter. Both methods are idempotent and need not be
 * awaited: they wait on the same promise, so levels are set in call order.
 * @returns {{maximizeBrightness: () => Promise<void>, restoreBrightness: () => Promise<void>}}
 */
export function createBrightness() {
  let isMaximized = false;
  let restoredAtMs = -Infinity;
  let originalLevelPromise;

  return {
    async maximizeBrightness() {
      if (isMaximized) {
        return;
      }
      isMaximized = true;
      if (Date.now() - restoredAtMs > RESTORE_LATENCY_MS) {
        originalLevelPromise = readOriginalLevel();
      }
      await originalLevelPromise;
      await setBrightnessLevel(MAX_LEVEL);
    },

    async restoreBrightness() {
      if (!isMaximized) {
        return;
      }
      isMaximized = false;
      restoredAtMs = Date.now();
      await setBrightnessLevel(await originalLevelPromise);
    },
  };
}
