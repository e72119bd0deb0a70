import { useServices } from '../contexts/ServicesProvider';
import { useAction } from './useAction';
import { useToast } from './useToast';

export function useCopy(): (text: string, confirmation: string) => void {
  const { clipboard } = useServices().device;
  const toast = useToast();
  const copy = async (text: string, confirmation: string): Promise<void> => {
    await clipboard.write(text);
    toast('success', confirmation);
  };
  return useAction(copy, { toastError: true }).run;
}

export function useOpenUrl(): (url: string) => void {
  return useAction(useServices().device.openUrl, { toastError: true }).run;
}
