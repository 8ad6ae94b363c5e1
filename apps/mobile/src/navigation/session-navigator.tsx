import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '../store';

/** When a guard closes, the router opens the first screen that remains available. */
export function SessionNavigator(): ReactElement {
  const { status, isNewSignIn } = useSession();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signed_in' && !isNewSignIn}>
        <Stack.Screen name="(patient)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_in' && isNewSignIn}>
        <Stack.Screen name="(onboarding)/health-access" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'disclaimer_required'}>
        <Stack.Screen name="(onboarding)/accept-disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed_out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Screen name="health-privacy" options={{ animation: 'default' }} />
    </Stack>
  );
}
