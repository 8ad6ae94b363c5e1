import { Box, Button, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';

import { usePasskeysQuery } from '../../api/passkeys';
import { Card } from '../../components/card';
import { QueryState } from '../../components/query-state';
import { AddPasskeyDialog } from './add-passkey-dialog';
import { PasskeyRow } from './passkey-row';

export function PasskeysCard(): ReactNode {
  const passkeysQuery = usePasskeysQuery();
  const [isAddOpen, addDialog] = useDisclosure();
  return (
    <Card aria-label="Passkeys" pb="xs">
      <Group justify="space-between" wrap="nowrap" mb="md">
        <div>
          <Title order={2} size="h3">
            Passkeys
          </Title>
          <Text c="dimmed">
            Sign in with your fingerprint, face or screen lock instead of a code.
          </Text>
        </div>
        <Button variant="light" leftSection={<IoAdd />} onClick={addDialog.open}>
          Add a passkey
        </Button>
      </Group>
      <QueryState query={passkeysQuery}>
        {({ items }) => (
          <Box component="ul" m={0} p={0}>
            {items.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </Box>
        )}
      </QueryState>
      {isAddOpen && <AddPasskeyDialog onClose={addDialog.close} />}
    </Card>
  );
}
