import type { KeepAwake } from '@/services/keep-awake';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ignoreError } from './promises';

export function createKeepAwake(): KeepAwake {
  // Android rejects both calls when there is no Activity, and thus no screen to keep on.
  return {
    activate: tag => void activateKeepAwakeAsync(tag).catch(ignoreError),
    deactivate: tag => void deactivateKeepAwake(tag).catch(ignoreError),
  };
}
