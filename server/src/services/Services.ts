import type { AccountService } from './accounts/AccountService.ts';
import type { PasskeyService } from './accounts/PasskeyService.ts';
import type { SignInService } from './accounts/SignInService.ts';
import type { AdDetailService } from './ads/AdDetailService.ts';
import type { AdService } from './ads/AdService.ts';
import type { HistoryService } from './ads/HistoryService.ts';
import type { EntryService } from './entries/EntryService.ts';
import type { ErasureService } from './erasure/ErasureService.ts';
import type { UpkeepService } from './erasure/UpkeepService.ts';
import type { ExportService } from './export/ExportService.ts';
import type { ImageService } from './media/ImageService.ts';
import type { UrlSigner } from './media/UrlSigner.ts';
import type { PurchaseService } from './purchases/PurchaseService.ts';
import type { RateLimiter } from './RateLimiter.ts';
import type { AnalysisRunner } from './reports/AnalysisRunner.ts';
import type { ReportScheduler } from './reports/ReportScheduler.ts';
import type { ReportService } from './reports/ReportService.ts';

/** All that routes and jobs may call. */
export interface Services {
  accounts: AccountService;
  ads: AdService;
  details: AdDetailService;
  entries: EntryService;
  erasure: ErasureService;
  exports: ExportService;
  history: HistoryService;
  images: ImageService;
  limiter: RateLimiter;
  passkeys: PasskeyService;
  purchases: PurchaseService;
  reports: ReportService;
  runner: AnalysisRunner;
  scheduler: ReportScheduler;
  signer: UrlSigner;
  signIn: SignInService;
  upkeep: UpkeepService;
}
