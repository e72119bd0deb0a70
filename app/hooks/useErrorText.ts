import { ApiError, ConnectionError } from '@analyser/contract/schemas/errors';
import { useTranslation } from 'react-i18next';
import { DeviceError } from '../utils/errors';

export const isExpected = (error: unknown): boolean =>
  error instanceof ConnectionError || error instanceof ApiError || error instanceof DeviceError;

export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return error => {
    if (error instanceof ConnectionError) return t('errors.offline');
    if (error instanceof ApiError && error.details.format) return t('errors.unsupportedFormat', { format: error.details.format });
    return t(`errors.${error instanceof ApiError || error instanceof DeviceError ? error.code : 'internal'}`);
  };
}
