import type { AdDetail } from '@analyser/contract/schemas/ad';
import type { Report } from '@analyser/contract/schemas/report';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import { useLoad, type Loaded } from './useLoad';

export function useAdDetail(adId: string): Loaded<AdDetail> {
  const { stores, ads } = useServices();
  const value = useStore(stores.ads, state => state.details[adId]);
  return { ...useLoad(useCallback(() => ads.load(adId), [ads, adId])), value };
}

/** The last ready version comes with the ad, so it opens offline too. */
export function useReportVersion(adId: string, reportId: string): Loaded<Report> {
  const { stores, ads } = useServices();
  const latest = useStore(stores.ads, state => state.details[adId]?.report);
  return useLoad(useCallback(async () => (latest?.id === reportId ? latest : ads.loadVersion(reportId)), [ads, latest, reportId]));
}
