import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Page } from '../../components/page';
import { PasskeysCard } from './passkeys-card';
import { ProfileCard } from './profile-card';

export function AccountPage(): ReactNode {
  return (
    <Page title="Account" description="A clinic admin can change your name or role">
      <Stack maw={720}>
        <ProfileCard />
        <PasskeysCard />
      </Stack>
    </Page>
  );
}
