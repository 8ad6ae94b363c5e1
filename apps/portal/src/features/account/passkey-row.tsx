import { Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Passkey } from '@sorrel/contracts';
import { formatDateTime } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoKey } from 'react-icons/io5';

import { useDeletePasskeyMutation } from '../../api/passkeys';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { IconTile } from '../../components/icon-tile';
import { useSession } from '../session/use-session';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { clinic } = useSession();
  const deleteMutation = useDeletePasskeyMutation();
  const [isRemoveOpen, removeDialog] = useDisclosure();
  const { id, name, createdAt, lastUsedAt } = passkey;
  return (
    <Group component="li" gap="sm" py="sm" wrap="nowrap" style={{ borderTop: 'var(--divider)' }}>
      <IconTile icon={IoKey} size={42} />
      <Stack gap={0} flex={1} miw={0}>
        <Text fw={600}>{name}</Text>
        <Text size="sm" c="dimmed">
          {lastUsedAt ? 'Last used' : 'Added'}{' '}
          {formatDateTime(lastUsedAt ?? createdAt, clinic.timeZone)}
        </Text>
      </Stack>
      <Button variant="default" aria-label={`Remove ${name}`} onClick={removeDialog.open}>
        Remove
      </Button>
      {isRemoveOpen && (
        <ConfirmDialog
          title="Remove passkey?"
          icon={IoKey}
          tone="danger"
          confirmLabel="Remove"
          onConfirm={() => deleteMutation.mutateAsync(id)}
          onClose={removeDialog.close}
        >
          <strong>{name}</strong> will no longer sign you in. You can always use an emailed code.
        </ConfirmDialog>
      )}
    </Group>
  );
}
