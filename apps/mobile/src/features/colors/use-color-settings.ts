import type { ColorSettings } from '@tornado/model/color-settings';
import { useMemo } from 'react';

import { useServices } from '../../services/services';
import { useStoredValue } from '../../services/use-stored-value';
import { COLOR_SETTINGS, createColorStore, type ColorStore } from './color-store';

export function useColorSettings(): ColorSettings {
  return useStoredValue(COLOR_SETTINGS)[0];
}

export function useColorStore(): ColorStore {
  const { keyValueStore } = useServices();
  return useMemo(() => createColorStore(keyValueStore), [keyValueStore]);
}
