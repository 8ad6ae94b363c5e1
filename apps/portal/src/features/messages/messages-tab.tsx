import { Text, Title, VisuallyHidden } from '@mantine/core';
import { useDocumentVisibility, useWindowEvent } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';

import { Callout } from '../../components/callout';
import { Card } from '../../components/card';
import { usePatient } from '../patient-detail/use-patient';
import { useBeforeSignOut } from '../session/before-sign-out';
import { getChatThread, hasUnsentMessages } from './chat-threads';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import classes from './messages-tab.module.css';

const checkAllSent = (): Promise<boolean> => Promise.resolve(!hasUnsentMessages());

export function MessagesTab(): ReactNode {
  const patient = usePatient();
  const thread = getChatThread(patient.id);
  const visibility = useDocumentVisibility();

  // A thread in a background tab must not mark messages as read. The hook's first value is always
  // `visible`, so the document is read directly.
  useEffect(() => {
    thread.history.setVisible(document.visibilityState === 'visible');
    return () => thread.history.setVisible(false);
  }, [thread, visibility]);

  useBeforeSignOut(checkAllSent);
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsentMessages()) event.preventDefault();
  });

  return (
    <Card p={0} className={classes.card}>
      <VisuallyHidden>
        <Title order={2}>Messages</Title>
      </VisuallyHidden>
      <MessageList thread={thread} />
      <div className={classes.footer}>
        {patient.status === 'invited' && (
          <Text size="sm" c="dimmed">
            She’ll see your messages after she accepts her invitation.
          </Text>
        )}
        {patient.status === 'inactive' ? (
          <Callout tone="neutral">This patient is inactive and can’t receive messages.</Callout>
        ) : (
          <MessageComposer composer={thread.composer} patientName={patient.name} />
        )}
      </div>
    </Card>
  );
}
