import type { Feature } from '@tornado/model/tiers';
import { createContext, use } from 'react';

import type { ApiClient } from './api-client';
import type { ArService } from './ar-service';
import type { ServerClock } from './clock';
import type { Storage } from './database';
import type { Diagnostics } from './diagnostics';
import type { Emitter } from './emitter';
import type { CreateTemporaryFile, PickFile } from './file-types';
import type { Haptics } from './haptics';
import type { InstallIdentity } from './install';
import type { KeyValueStore } from './key-value-store';
import type { LocationService } from './location';
import type { NotificationService } from './notification-service';
import type { SessionService } from './session';
import type { ShareStore } from './share-store';
import type { OpenSocket } from './socket';
import type { StatusSource } from './status-source';
import type { Store } from './store';
import type { SystemShare } from './system-share-service';
import type { VideoEncoderService } from './video-encoder-service';

/** Everything outside the app. An entry point builds it and passes it to the root component. */
export interface Services {
  api: ApiClient;
  openSocket: OpenSocket;
  clock: ServerClock;
  location: LocationService;
  /** Reports whether the device has a network connection. Components use `useIsOnline`. */
  network: StatusSource;
  /** Reports whether the app is visible. Components use `useIsForeground`. */
  foreground: StatusSource;
  storage: Storage;
  keyValueStore: KeyValueStore;
  session: SessionService;
  install: InstallIdentity;
  diagnostics: Diagnostics;
  createUuid: () => string;
  createTemporaryFile: CreateTemporaryFile;
  pickFile: PickFile;
  shareStore: ShareStore;
  systemShare: SystemShare;
  videoEncoder: VideoEncoderService;
  /** Absent in browsers. */
  store?: Store;
  /** Emits each feature that the server refuses to the user's tier. */
  tierRefusals: Emitter<Feature>;
  /** Absent in browsers. */
  haptics?: Haptics;
  /** Absent in browsers. */
  notifications?: NotificationService;
  /** Absent in browsers without WebXR. */
  ar?: ArService;
  /** Present when the weather is not real. It is shown on every screen and belongs in exports. */
  dataLabel?: string;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
