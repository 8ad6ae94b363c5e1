import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useId, type ReactNode } from 'react';

import { Form } from '../forms/form';
import type { FormSubmission } from '../forms/use-schema-form';
import { ConfirmDialog } from './confirm-dialog';
import { Dialog, type DialogProps } from './dialog';

interface FormDialogProps extends Omit<DialogProps, 'footer'> {
  form: FormSubmission;
  submitLabel: string;
  /** A control before Cancel, such as Delete. */
  secondaryAction?: ReactNode;
}

/** Asks before closing would discard input. */
export function FormDialog({
  form,
  submitLabel,
  secondaryAction,
  hasNestedDialog,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const formId = useId();
  const [isDiscardOpen, discardDialog] = useDisclosure();

  function requestClose(): void {
    if (form.isDirty()) discardDialog.open();
    else onClose();
  }

  return (
    <>
      <Dialog
        {...dialogProps}
        hasNestedDialog={isDiscardOpen || hasNestedDialog}
        onClose={requestClose}
        footer={
          <>
            {secondaryAction}
            <Button variant="default" ml="auto" onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" form={formId} loading={form.submitting}>
              {submitLabel}
            </Button>
          </>
        }
      >
        <Form id={formId} form={form}>
          {children}
        </Form>
      </Dialog>
      {isDiscardOpen && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={discardDialog.close}
        >
          What you entered hasn’t been saved.
        </ConfirmDialog>
      )}
    </>
  );
}
