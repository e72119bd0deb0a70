import { createStores, type Stores } from '../stores/createStores';
import { askTestPayment } from '../stores/overlayStore';
import { AccessService } from './account/AccessService';
import { AccountService } from './account/AccountService';
import { AdRecordService } from './ads/AdRecordService';
import { AdService } from './ads/AdService';
import { ChecklistService } from './ads/ChecklistService';
import { HistoryService } from './ads/HistoryService';
import { ReportPoller } from './ads/ReportPoller';
import { PurchaseService } from './billing/PurchaseService';
import { TestBilling } from './billing/TestBilling';
import { guardApi } from './connectivity/guardApi';
import type { Device } from './Device';
import type { Logger } from './diagnostics/createLogger';
import { DraftService } from './drafts/DraftService';
import { PhotoService } from './photos/PhotoService';
import { SignInService } from './sign-in/SignInService';

export interface Services {
  device: Device;
  stores: Stores;
  logger: Logger;
  access: AccessService;
  signIn: SignInService;
  account: AccountService;
  ads: AdService;
  history: HistoryService;
  checklist: ChecklistService;
  poller: ReportPoller;
  drafts: DraftService;
  photos: PhotoService;
  purchases: PurchaseService;
}

export function createServices(device: Device): Services {
  const { storage, newId, loggerFor } = device;
  const stores = createStores();
  const connection = device.connect(() => stores.account.getState().token);
  const api = guardApi(connection, stores, code => access.end({ keepDrafts: code === 'token_expired' }));

  const photos = new PhotoService(api, device, loggerFor('photos'));
  const drafts = new DraftService(stores.drafts, storage, photos, newId, loggerFor('drafts'));
  const records = new AdRecordService(stores, storage, drafts, loggerFor('cache'));
  const access: AccessService = new AccessService(stores.account, records, drafts, device, loggerFor('access'));
  const ads = new AdService(api, records, drafts, photos);
  const testBilling = new TestBilling(pack => askTestPayment(stores.overlay, pack), newId);

  return {
    device,
    stores,
    access,
    ads,
    drafts,
    photos,
    logger: loggerFor('app'),
    signIn: new SignInService(api, access, device, loggerFor('sign-in')),
    account: new AccountService(api, stores, access, device, loggerFor('account')),
    history: new HistoryService(api, stores.ads, records, loggerFor('history')),
    checklist: new ChecklistService(api, stores.drafts, records),
    poller: new ReportPoller(api, stores, ads),
    purchases: new PurchaseService(api, [...device.storeBillings, testBilling], loggerFor('billing')),
  };
}
