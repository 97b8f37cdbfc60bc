import { useTranslation } from 'react-i18next';

import { getErrorCode } from './ApiError';

/** Returns a function that translates any error into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  // The second key covers a code that a newer server added.
  return (error) => t([`errors.${getErrorCode(error)}`, 'errors.internal_error']);
}
