import { Group, Radio, Stack, Text, type RadioGroupProps } from '@mantine/core';
import { staffRoleSchema } from '@sorrel/contracts';
import type { ReactNode } from 'react';

import { STAFF_ROLES } from './staff-roles';

export function RoleInput(props: Omit<RadioGroupProps, 'children'>): ReactNode {
  return (
    <Radio.Group label="Role" {...props}>
      <Stack gap="xs">
        {staffRoleSchema.options.map((role) => (
          <Radio.Card key={role} value={role} px="md" py="sm">
            <Group gap="sm" wrap="nowrap">
              <Radio.Indicator />
              <Text fw={600} miw={68}>
                {STAFF_ROLES[role].label}
              </Text>
              <Text size="sm" c="dimmed">
                {STAFF_ROLES[role].access}
              </Text>
            </Group>
          </Radio.Card>
        ))}
      </Stack>
    </Radio.Group>
  );
}
