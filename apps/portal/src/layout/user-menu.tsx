import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { IoChevronDown, IoLogOutOutline, IoPersonCircleOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Avatar } from '../components/avatar';
import { ConfirmDialog } from '../components/confirm-dialog';
import { showErrorToast } from '../components/toast';
import { flushUnsavedWork } from '../features/session/before-sign-out';
import { signOut } from '../features/session/session-actions';
import { useSession } from '../features/session/use-session';
import classes from './user-menu.module.css';

/** Uses a native popover, because Mantine's Menu would add 30 kB to the entry bundle. */
export function UserMenu(): ReactNode {
  const { staff } = useSession();
  const popoverId = useId();
  const [isWarningOpen, warningDialog] = useDisclosure();
  const signOutMutation = useMutation({
    mutationFn: async () => {
      const isSaved = await flushUnsavedWork();
      if (isSaved) await signOut();
      else warningDialog.open();
    },
    onError: showErrorToast,
  });

  return (
    <>
      <Button
        variant="default"
        bd="none"
        pl={4}
        pr={8}
        aria-label={`Account menu for ${staff.name}`}
        popoverTarget={popoverId}
        loading={signOutMutation.isPending}
        leftSection={<Avatar name={staff.name} size={36} />}
        rightSection={<IoChevronDown size={16} />}
      >
        <Text span fw={600} maw={180} truncate>
          {staff.name}
        </Text>
      </Button>
      <div
        id={popoverId}
        popover="auto"
        className={classes.popover}
        onClick={(event) => event.currentTarget.hidePopover()}
      >
        <Link to="/account" className={classes.item}>
          <IoPersonCircleOutline size={19} />
          Account
        </Link>
        <button type="button" className={classes.item} onClick={() => signOutMutation.mutate()}>
          <IoLogOutOutline size={19} />
          Sign out
        </button>
      </div>
      {isWarningOpen && (
        <ConfirmDialog
          title="Sign out without saving?"
          confirmLabel="Sign out"
          cancelLabel="Keep editing"
          onConfirm={signOut}
          onClose={warningDialog.close}
        >
          Your latest changes aren’t saved. They’ll be lost if you sign out now.
        </ConfirmDialog>
      )}
    </>
  );
}
