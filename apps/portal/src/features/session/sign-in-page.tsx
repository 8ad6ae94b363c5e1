import { Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoLockClosed } from 'react-icons/io5';

import { Brand } from '../../components/brand';
import { Callout } from '../../components/callout';
import { Card } from '../../components/card';
import { usePageTitle } from '../../components/use-page-title';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { IDLE_TIMEOUT_MINUTES } from './idle-timer';
import { useSessionStore, type SuspensionReason } from './session-store';
import classes from './sign-in-page.module.css';

const SUSPENSION_TITLES: Partial<Record<SuspensionReason, string>> = {
  expired: 'Your session has ended',
  idle: `Signed out after ${IDLE_TIMEOUT_MINUTES} idle minutes`,
};

export function SignInPage(): ReactNode {
  const { session, suspensionReason } = useSessionStore();
  const [email, setEmail] = useState(session?.staff.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const suspensionTitle = suspensionReason && SUSPENSION_TITLES[suspensionReason];
  usePageTitle('Sign in');

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <main className={classes.page}>
      <Card w="100%" maw={440} p="xl">
        <Stack gap="lg">
          <Brand />
          {suspensionTitle && (
            <Callout tone="accent" icon={IoLockClosed} title={suspensionTitle}>
              Sign in again in this tab to pick up where you left off.
            </Callout>
          )}
          {isCodeSent ? (
            <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          )}
        </Stack>
      </Card>
      <Text c="dimmed" size="sm" ta="center">
        This portal is for clinic staff. Patients use the Sorrel app.
      </Text>
    </main>
  );
}
