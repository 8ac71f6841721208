import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '../../core/device';

// Writable while a sync finishes on a locked iPhone, and never restored to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore rejects a key with any character outside `[\w.-]`. */
const escapeKey = (key: string) => key.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0)}_`);

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(escapeKey(key), options),
  set: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, options),
  remove: (key) => SecureStore.deleteItemAsync(escapeKey(key), options),
};
