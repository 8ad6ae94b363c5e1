import { createStaffApi } from '@sorrel/client';

import { suspendSession } from '../features/session/session-store';

export const staffApi = createStaffApi({
  baseUrl: '',
  onSessionError: () => suspendSession('expired'),
});
