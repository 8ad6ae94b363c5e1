import type { ReactNode } from 'react';

import { useStaffListQuery } from '../../api/staff';
import { FilterSelect } from '../../components/filter-select';

interface StaffFilterProps {
  label: string;
  staffId: string | undefined;
  onChange: (staffId: string | undefined) => void;
}

export function StaffFilter({ label, staffId, onChange }: StaffFilterProps): ReactNode {
  const { data: staffList = [] } = useStaffListQuery();
  const options = staffList.map(({ id, name, active }) => ({
    value: id,
    label: active ? name : `${name} (removed)`,
  }));
  return (
    <FilterSelect
      label={label}
      emptyLabel="Everyone"
      options={options}
      value={staffId}
      onChange={onChange}
    />
  );
}
