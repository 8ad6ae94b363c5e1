import { ApiError, hasErrorReason } from '@sorrel/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components';
import { PasskeyError } from '../../device/passkeys/passkeys';
import { describeError } from '../../i18n';

/** Describes a failure of the device or the server. A canceled prompt shows nothing. */
export function PasskeyErrorCallout({ error }: { error: Error }): ReactElement | null {
  const { t } = useTranslation();
  if (error instanceof PasskeyError) {
    if (error.reason === 'canceled') return null;
    return <Callout tone="danger" message={t(`passkeys.errors.${error.reason}`)} />;
  }
  if (error instanceof ApiError && error.fieldErrors.passkeys === 'too_big') {
    return <Callout tone="danger" message={t('passkeys.errors.limitReached')} />;
  }
  const isRejected = hasErrorReason(error, 'sign_in_failed');
  return (
    <Callout
      tone="danger"
      message={describeError(error)}
      detail={isRejected ? t('passkeys.rejectedDetail') : undefined}
    />
  );
}
