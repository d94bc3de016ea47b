import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from './settingsStorage.types';

const STORAGE_KEY = 'wattle.settings';

export function createSettingsStorage(): SettingsStorage {
  return {
    readJson: () => AsyncStorage.getItem(STORAGE_KEY),
    writeJson: (json) => AsyncStorage.setItem(STORAGE_KEY, json),
  };
}
