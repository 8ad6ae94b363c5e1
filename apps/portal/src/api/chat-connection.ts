import { ChatConnection } from '@sorrel/client';

import { suspendSession } from '../features/session/session-store';

export const chatConnection = new ChatConnection({
  baseUrl: window.location.origin,
  onSessionError: () => suspendSession('expired'),
});
