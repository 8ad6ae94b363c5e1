import { Text, Title } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';

import { Callout } from '../../components/callout';
import { Card } from '../../components/card';
import { usePatient } from '../patient-detail/use-patient';
import { getChatThread } from './get-chat-thread';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import classes from './messages-tab.module.css';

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

  return (
    <Card p={0} className={classes.card}>
      <div className={classes.header}>
        <Title order={2} size="h3">
          Messages
        </Title>
        <Text size="sm" c="dimmed">
          {patient.status === 'invited'
            ? 'She’ll see these after she accepts her invitation.'
            : 'Shared with the patient, her care team and clinic admins.'}
        </Text>
      </div>
      <MessageList thread={thread} />
      <div className={classes.footer}>
        {patient.status === 'inactive' ? (
          <Callout tone="neutral">This patient is inactive and can’t receive messages.</Callout>
        ) : (
          <MessageComposer composer={thread.composer} patientName={patient.name} />
        )}
      </div>
    </Card>
  );
}
