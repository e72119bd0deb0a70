import type { ChecklistItem } from '@analyser/contract/schemas/report';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import { useAction, type Action } from './useAction';

export interface ShownItem extends ChecklistItem {
  isUnsaved?: boolean;
}

interface Checklist {
  items: ShownItem[];
  unsavedCount: number;
  toggle: (item: ChecklistItem) => void;
  saveUnsaved: Action;
}

/** The saved ticks with the device's own laid over them. */
export function useChecklist(adId: string, saved: ChecklistItem[]): Checklist {
  const { stores, checklist, logger } = useServices();
  const drafted = useStore(stores.drafts, state => state.ticks[adId]);
  const [savingKeys, setSavingKeys] = useState<string[]>([]);

  const items = saved.map(item => {
    const checked = drafted?.[item.key] ?? item.checked;
    return { ...item, checked, isUnsaved: checked !== item.checked && !savingKeys.includes(item.key) };
  });

  const toggle = async ({ key, checked }: ChecklistItem): Promise<void> => {
    setSavingKeys(keys => [...keys, key]);
    await checklist.tick(adId, key, !checked).catch(error => logger.warn('tick_unsaved', error));
    // Ticks are saved in order, so the oldest is the one that has ended.
    setSavingKeys(keys => keys.slice(1));
  };

  return {
    items,
    toggle,
    unsavedCount: items.filter(item => item.isUnsaved).length,
    saveUnsaved: useAction(() => checklist.saveUnsaved(adId), { toastError: true }),
  };
}
