import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceState {
  isOnline: boolean;
  isInForeground: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export const canSync = (device: DeviceState): boolean => device.isOnline && device.isInForeground;

export const createDeviceStore = (): DeviceStore => createStore<DeviceState>(() => ({ isOnline: true, isInForeground: true }));
