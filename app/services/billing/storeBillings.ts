import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from './Billing';
import { StoreBilling, type StoreBillingModule } from './StoreBilling';

/** This device's store. A browser has none. */
export function storeBillings(): Billing[] {
  const native = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
  return native ? [new StoreBilling(Platform.OS === 'ios' ? 'app_store' : 'google_play', native)] : [];
}
