import { Button, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '../api/describe-error';
import { Callout } from './callout';
import { Dialog, type DialogProps } from './dialog';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'title' | 'icon' | 'tone' | 'onClose' | 'children'
> {
  confirmLabel: string;
  cancelLabel?: string;
  /** May return a promise. The dialog closes when it resolves and shows its rejection. */
  onConfirm: () => unknown;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { tone, onClose } = dialogProps;
  const confirmation = useMutation({
    mutationFn: async () => await onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog
      {...dialogProps}
      footer={
        <>
          <Button variant="default" data-autofocus onClick={onClose}>
            {cancelLabel}
          </Button>
          <Button
            color={tone}
            loading={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {confirmLabel}
          </Button>
        </>
      }
    >
      <Stack>
        <div>{children}</div>
        {confirmation.isError && (
          <Callout tone="danger">{describeError(confirmation.error).message}</Callout>
        )}
      </Stack>
    </Dialog>
  );
}
