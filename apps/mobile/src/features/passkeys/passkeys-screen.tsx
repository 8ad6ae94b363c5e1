import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, useToast } from '../../components';
import { PasskeyErrorCallout } from './passkey-error-callout';
import { PasskeyList } from './passkey-list';
import { useRegisterPasskeyMutation } from './passkey-requests';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const registration = useRegisterPasskeyMutation();

  function addPasskey(): void {
    registration.mutate(undefined, {
      onSuccess: () => showToast({ message: t('passkeys.added') }),
    });
  }

  return (
    <DetailScreen
      title={t('passkeys.title')}
      footer={
        <>
          {registration.error && <PasskeyErrorCallout error={registration.error} />}
          <Button
            label={t('passkeys.add')}
            icon="add"
            isLoading={registration.isPending}
            onPress={addPasskey}
          />
        </>
      }
    >
      <PasskeyList />
    </DetailScreen>
  );
}
