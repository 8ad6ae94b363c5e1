import { useCallbackRef } from '@mantine/hooks';
import type { Template } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';

import { staffApi } from '../../../api/staff-api';
import { showErrorToast } from '../../../components/toast';

/** Fetches a template's items on demand. */
export function useLoadTemplate<Request extends { templateId: string }>(
  onLoad: (template: Template, request: Request) => void,
): (request: Request) => void {
  return useMutation({
    mutationFn: ({ templateId }: Request) => staffApi.getTemplate(templateId),
    // A stale callback would add to an earlier item list and drop the edits made since.
    onSuccess: useCallbackRef(onLoad),
    onError: showErrorToast,
  }).mutate;
}
