import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPersonAddOutline } from 'react-icons/io5';

import { useStaffListQuery } from '../../api/staff';
import { Card } from '../../components/card';
import { DataTable, DataTableHead } from '../../components/data-table';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { AddStaffDialog } from './add-staff-dialog';
import { StaffRow } from './staff-row';

const COLUMNS = [
  { label: 'Name' },
  { label: 'Status', width: '12%' },
  { label: 'Role', width: '12%' },
  { label: 'Access', width: '37%' },
  { label: 'Actions', width: 'var(--control-height)', isLabelHidden: true },
];

export function StaffPage(): ReactNode {
  const staffQuery = useStaffListQuery();
  const [isAddOpen, addDialog] = useDisclosure();
  return (
    <Page
      title="Staff"
      description="Who can sign in to the portal, and what they can see"
      actions={
        <Button leftSection={<IoPersonAddOutline />} onClick={addDialog.open}>
          Add staff member
        </Button>
      }
    >
      <Card pt="sm" pb={6}>
        <QueryState query={staffQuery}>
          {(staffList) => (
            <DataTable aria-label="Staff">
              <DataTableHead columns={COLUMNS} />
              <tbody>
                {staffList.map((staff) => (
                  <StaffRow key={staff.id} staff={staff} />
                ))}
              </tbody>
            </DataTable>
          )}
        </QueryState>
      </Card>
      {isAddOpen && <AddStaffDialog onClose={addDialog.close} />}
    </Page>
  );
}
