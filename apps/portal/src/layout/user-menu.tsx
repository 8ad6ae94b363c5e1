import { Button, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoChevronDown, IoLogOutOutline, IoPersonCircleOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Avatar } from '../components/avatar';
import { ConfirmDialog } from '../components/confirm-dialog';
import { showErrorToast } from '../components/toast';
import { flushUnsavedWork } from '../features/session/before-sign-out';
import { signOut } from '../features/session/session-actions';
import { useSession } from '../features/session/use-session';

export function UserMenu(): ReactNode {
  const { staff } = useSession();
  const [isWarningOpen, warningDialog] = useDisclosure();
  const signOutRequest = useMutation({
    mutationFn: async () => {
      const isSaved = await flushUnsavedWork();
      if (isSaved) await signOut();
      else warningDialog.open();
    },
    onError: showErrorToast,
  });

  return (
    <>
      <Menu>
        <Menu.Target>
          <Button
            variant="default"
            bd="none"
            pl={4}
            pr={8}
            aria-label={`Account menu for ${staff.name}`}
            loading={signOutRequest.isPending}
            leftSection={<Avatar name={staff.name} size={36} />}
            rightSection={<IoChevronDown size={16} />}
          >
            <Text span fw={600} maw={180} truncate>
              {staff.name}
            </Text>
          </Button>
        </Menu.Target>
        <Menu.Dropdown miw={200}>
          <Menu.Item
            component={Link}
            to="/account"
            leftSection={<IoPersonCircleOutline size={18} />}
          >
            Account
          </Menu.Item>
          <Menu.Item
            leftSection={<IoLogOutOutline size={18} />}
            onClick={() => signOutRequest.mutate()}
          >
            Sign out
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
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
