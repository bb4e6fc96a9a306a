import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { ArCameraView } from './ar-camera-view';
import type { ArService } from './ar-service';

/** Implemented in modules/ar-tracking. */
interface ArTrackingModule {
  isSupported(): Promise<boolean>;
  requestCameraPermission(): Promise<{ granted: boolean }>;
  /** Android only. Prompts if ARCore is missing or outdated, and resolves to false if declined. */
  installArCore(): Promise<boolean>;
}

export function createArService(): ArService | undefined {
  const tracking = requireNativeModule<ArTrackingModule>('ArTracking');
  return {
    isSupported: () => tracking.isSupported(),
    async requestSession() {
      const { granted } = await tracking.requestCameraPermission();
      if (!granted) return 'cameraDenied';
      if (Platform.OS === 'android' && !(await tracking.installArCore())) return 'installDeclined';
      return { CameraView: ArCameraView };
    },
  };
}
