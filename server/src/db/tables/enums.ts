import * as enums from '@analyser/contract/schemas/enums';
import { failureCodeSchema } from '@analyser/contract/schemas/report';
import { pgEnum } from 'drizzle-orm/pg-core';

export const adState = pgEnum('ad_state', enums.adStateSchema.enum);
export const buyingMethod = pgEnum('buying_method', enums.buyingMethodSchema.enum);
export const category = pgEnum('category', enums.categorySchema.enum);
export const checklistGroup = pgEnum('checklist_group', enums.checklistGroupSchema.enum);
export const failureCode = pgEnum('failure_code', failureCodeSchema.enum);
export const fetchStatus = pgEnum('fetch_status', enums.fetchStatusSchema.enum);
export const ledgerReason = pgEnum('ledger_reason', enums.ledgerReasonSchema.enum);
export const locale = pgEnum('locale', enums.localeSchema.enum);
export const marketplace = pgEnum('marketplace', enums.marketplaceSchema.enum);
export const purchaseStatus = pgEnum('purchase_status', enums.purchaseStatusSchema.enum);
export const reportStatus = pgEnum('report_status', enums.reportStatusSchema.enum);
export const reportTrigger = pgEnum('report_trigger', enums.triggerSchema.enum);
export const store = pgEnum('store', enums.storeSchema.enum);
export const verdict = pgEnum('verdict', enums.verdictSchema.enum);
