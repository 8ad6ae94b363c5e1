import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The tabs and the screens above them. It is mounted only while a patient is signed in. */
export function PatientLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
