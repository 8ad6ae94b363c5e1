import { formatNumber } from '@sorrel/domain';

import { i18n } from './i18n';

/** `code` is the issue code of a text schema for text that is not empty. */
export function describeTextError(code: string, maxLength: number): string {
  return code === 'too_big'
    ? i18n.t('errors.textTooLong', { max: formatNumber(maxLength) })
    : i18n.t('errors.invalidCharacter');
}
