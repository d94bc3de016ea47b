import { createContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import { useRequiredContext } from '@/lib/useRequiredContext';
import type { Services } from '@/services/services.types';
import type { Stores } from './stores';

type StoreHook<Store> = <Selection>(
  selector: (state: ExtractState<Store>) => Selection,
) => Selection;

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

function createStoreHook<Name extends keyof Stores>(name: Name): StoreHook<Stores[Name]> {
  return function useNamedStore(selector) {
    return useStore(useRequiredContext(StoresContext, 'StoresContext')[name], selector);
  };
}

export const useBackupStore = createStoreHook('backup');
export const useChargeStore = createStoreHook('charge');
export const useChargingStore = createStoreHook('charging');
export const useClockStore = createStoreHook('clock');
export const useEnergyStore = createStoreHook('energy');
export const useGearStore = createStoreHook('gear');
export const useLifecycleStore = createStoreHook('lifecycle');
export const useLocationStore = createStoreHook('location');
export const useMonitorStore = createStoreHook('monitor');
export const useProStore = createStoreHook('pro');
export const useSettingsStore = createStoreHook('settings');
export const useSpotStore = createStoreHook('spot');
export const useTripStore = createStoreHook('trip');
export const useWeatherStore = createStoreHook('weather');
