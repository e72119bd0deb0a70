import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';

export const useIsOnline = (): boolean => useStore(useServices().stores.device, state => state.isOnline);
