import {
  ActionIcon,
  ModalBase,
  ModalBaseBody,
  ModalBaseContent,
  ModalBaseOverlay,
  ModalBaseTitle,
  Text,
} from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoClose } from 'react-icons/io5';

import type { Tone } from '../theme/tones';
import classes from './dialog.module.css';
import { IconTile } from './icon-tile';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  icon?: IconType;
  tone?: Tone;
  width?: number;
  footer?: ReactNode;
  /** Set while another dialog is open above this one, so that Escape closes only that one. */
  hasNestedDialog?: boolean;
  onClose: () => void;
  children: ReactNode;
}

// Mantine restores focus when `opened` turns false, but not when an open modal unmounts.
function useRestoreFocusOnUnmount(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}

/**
 * A dialog is open while it is mounted, so its state starts fresh each time. It uses `ModalBase`,
 * because `Modal` imports `ScrollArea` and Floating UI, which add 19 kB to every page.
 */
export function Dialog({
  title,
  description,
  icon,
  tone,
  width = 520,
  footer,
  hasNestedDialog = false,
  onClose,
  children,
}: DialogProps): ReactNode {
  useRestoreFocusOnUnmount();
  return (
    <ModalBase
      opened
      lockScroll
      closeOnClickOutside
      closeOnEscape={!hasNestedDialog}
      trapFocus={!hasNestedDialog}
      returnFocus={false}
      onClose={onClose}
    >
      <ModalBaseOverlay bg="var(--color-overlay)" />
      <ModalBaseContent
        radius="lg"
        w={width}
        className={classes.content}
        innerProps={{ className: classes.viewport }}
      >
        <div className={classes.header}>
          {icon && <IconTile icon={icon} tone={tone} size={52} />}
          <div className={classes.heading}>
            <ModalBaseTitle className={classes.title}>{title}</ModalBaseTitle>
            {description && <Text c="dimmed">{description}</Text>}
          </div>
          <ActionIcon aria-label="Close" onClick={onClose}>
            <IoClose />
          </ActionIcon>
        </div>
        <ModalBaseBody className={classes.body}>{children}</ModalBaseBody>
        {footer && <div className={classes.footer}>{footer}</div>}
      </ModalBaseContent>
    </ModalBase>
  );
}
