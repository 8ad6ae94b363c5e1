import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { IoAlert, IoCheckmark } from 'react-icons/io5';

import { describeError } from '../api/describe-error';

const TOAST_DEFAULTS = { autoClose: 6_000, closeButtonProps: { 'aria-label': 'Dismiss' } };

export function showToast(message: ReactNode): void {
  notifications.show({
    ...TOAST_DEFAULTS,
    message,
    role: 'status',
    color: 'food',
    icon: <IoCheckmark />,
  });
}

export function showErrorToast(error: unknown): void {
  const { message } = describeError(error);
  notifications.show({ ...TOAST_DEFAULTS, message, color: 'danger', icon: <IoAlert /> });
}
