import type { TFunction } from 'i18next';

import { ApiError } from '@/domain/api/errors';

/** Returns the user-facing sentence for any thrown value. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.internal');
  const { fileType } = error.details;
  if (error.code === 'file_unsupported' && fileType) {
    return t('errors.file_unsupported_type', { fileType });
  }
  return t(`errors.${error.code}`);
}
