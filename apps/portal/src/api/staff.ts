import type { Staff, StaffInput, StaffUpdate } from '@sorrel/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { updateSessionStaff } from '../features/session/session-store';
import { fetchAllPages } from './paging';
import { staffApi } from './staff-api';

type StaffMutation<Input = void> = UseMutationResult<Staff, Error, Input>;

const staffKeys = { list: ['staff'] as const };

/** Every account, including removed ones. */
export function useStaffListQuery(): UseQueryResult<Staff[]> {
  return useQuery({ queryKey: staffKeys.list, queryFn: () => fetchAllPages(staffApi.listStaff) });
}

function useStaffMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Staff>,
): StaffMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (staff) => {
      updateSessionStaff(staff);
      await queryClient.invalidateQueries({ queryKey: staffKeys.list });
    },
  });
}

export function useCreateStaffMutation(): StaffMutation<StaffInput> {
  return useStaffMutation(staffApi.createStaff);
}

export function useUpdateStaffMutation(staffId: string): StaffMutation<StaffUpdate> {
  return useStaffMutation((update) => staffApi.updateStaff(staffId, update));
}

export function useDeactivateStaffMutation(staffId: string): StaffMutation {
  return useStaffMutation(() => staffApi.deactivateStaff(staffId));
}

export function useReactivateStaffMutation(staffId: string): StaffMutation {
  return useStaffMutation(() => staffApi.reactivateStaff(staffId));
}
