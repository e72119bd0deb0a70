import { createAccountStore, type AccountStore } from './accountStore';
import { createAdsStore, type AdsStore } from './adsStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createDraftsStore, type DraftsStore } from './draftsStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';

export interface Stores {
  account: AccountStore;
  ads: AdsStore;
  drafts: DraftsStore;
  device: DeviceStore;
  overlay: OverlayStore;
}

export const createStores = (): Stores => ({
  account: createAccountStore(),
  ads: createAdsStore(),
  drafts: createDraftsStore(),
  device: createDeviceStore(),
  overlay: createOverlayStore(),
});
