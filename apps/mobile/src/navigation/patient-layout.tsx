import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatProvider } from '../features/messages/chat-provider';
import { useNotificationTaps } from '../features/notifications/use-notification-taps';
import { usePushRegistration } from '../features/notifications/use-push-registration';

/** The tabs and the screens above them. It is mounted only while a patient is signed in. */
export function PatientLayout(): ReactElement {
  usePushRegistration();
  useNotificationTaps();
  return (
    <ChatProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </ChatProvider>
  );
}
