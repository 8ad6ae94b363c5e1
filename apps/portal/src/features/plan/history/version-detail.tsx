import { Button, Group, Stack, Text } from '@mantine/core';
import type { PlanVersionDetail } from '@sorrel/contracts';
import { formatDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline, IoChatbubble } from 'react-icons/io5';

import { usePlanVersionQuery } from '../../../api/plans';
import { Callout } from '../../../components/callout';
import { QueryState } from '../../../components/query-state';
import { usePatient, usePatientFirstName } from '../../patient-detail/use-patient';
import { getPlanChanges, type PlanChanges } from '../plan-changes';
import { ChangeList } from '../review/change-list';

interface VersionDetailProps {
  version: number;
  onRestore: (detail: PlanVersionDetail) => void;
}

function getVersionChanges(detail: PlanVersionDetail): PlanChanges {
  const { startDate, previousTargets: targets, previousItems: items } = detail;
  return getPlanChanges(targets && { startDate, targets, items }, detail);
}

export function VersionDetail({ version, onRestore }: VersionDetailProps): ReactNode {
  const versionQuery = usePlanVersionQuery(usePatient().id, version);
  const firstName = usePatientFirstName();
  return (
    <QueryState query={versionQuery}>
      {(detail) => (
        <Stack gap={20}>
          <Group justify="space-between" wrap="nowrap">
            <div>
              <Text fw={600}>
                In effect from {formatDate(detail.effectiveFrom, 'monthDayYear')} · Plan start{' '}
                {formatDate(detail.startDate, 'monthDayYear')}
              </Text>
              <Text size="sm" c="dimmed">
                Restoring replaces the draft with its targets and remaining days.
              </Text>
            </div>
            <Button
              variant="default"
              leftSection={<IoArrowUndoOutline />}
              onClick={() => onRestore(detail)}
            >
              Restore version {version}
            </Button>
          </Group>
          {detail.note && (
            <Callout tone="neutral" icon={IoChatbubble} title={`Note to ${firstName}`}>
              <Text style={{ whiteSpace: 'pre-wrap' }}>{detail.note}</Text>
            </Callout>
          )}
          <ChangeList changes={getVersionChanges(detail)} />
        </Stack>
      )}
    </QueryState>
  );
}
