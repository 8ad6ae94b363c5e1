import type { Passkey, Timestamp } from '@sorrel/contracts';
import { formatDate, getTimestampDate } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, ListRow, useToast } from '../../components';
import { describeError } from '../../i18n';
import { useTimeZone } from '../../store';
import { useDeletePasskeyMutation } from './passkey-requests';

function formatLocalDate(timestamp: Timestamp, timeZone: string): string {
  return formatDate(getTimestampDate(timestamp, timeZone), 'monthDayYear');
}

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const showToast = useToast();
  const deletion = useDeletePasskeyMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const creationDate = formatLocalDate(passkey.createdAt, timeZone);
  const usageText = passkey.lastUsedAt
    ? t('passkeys.lastUsedOn', { date: formatLocalDate(passkey.lastUsedAt, timeZone) })
    : t('passkeys.neverUsed');

  async function deletePasskey(): Promise<void> {
    try {
      await deletion.mutateAsync(passkey.id);
      showToast({ message: t('passkeys.remove.done') });
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    }
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="key"
        title={passkey.name}
        subtitle={`${t('passkeys.addedOn', { date: creationDate })}\n${usageText}`}
        trailing={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('passkeys.remove.label', { name: passkey.name, date: creationDate })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('passkeys.remove.title')}
          message={t('passkeys.remove.message')}
          confirmLabel={t('passkeys.remove.confirm')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => void deletePasskey()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
