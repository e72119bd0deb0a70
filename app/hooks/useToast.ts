import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesProvider';
import type { ToastMessage } from '../stores/overlayStore';

const TOAST_MS = 4_000;

export function useToast(): (tone: ToastMessage['tone'], text: string) => void {
  const { overlay } = useServices().stores;
  return useCallback((tone, text) => overlay.setState({ toast: { tone, text } }), [overlay]);
}

export function useCurrentToast(): ToastMessage | null {
  const { overlay } = useServices().stores;
  const toast = useStore(overlay, state => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => overlay.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [overlay, toast]);
  return toast;
}
