import { Group, Text } from '@mantine/core';
import type { PlanVersion, PlanVersionDetail } from '@sorrel/contracts';
import { formatDateTime, restorePlanVersion } from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { IoTime } from 'react-icons/io5';

import { usePlanVersionsQuery } from '../../../api/plans';
import { Dialog } from '../../../components/dialog';
import { EmptyState } from '../../../components/empty-state';
import { LoadMore } from '../../../components/load-more';
import { Pill } from '../../../components/pill';
import { QueryState } from '../../../components/query-state';
import { showToast } from '../../../components/toast';
import { usePatient } from '../../patient-detail/use-patient';
import { useSession } from '../../session/use-session';
import type { DraftSession } from '../draft/draft-session';
import classes from './history-dialog.module.css';
import { VersionDetail } from './version-detail';

interface HistoryDialogProps {
  session: DraftSession;
  onClose: () => void;
}

export function HistoryDialog({ session, onClose }: HistoryDialogProps): ReactNode {
  const patient = usePatient();
  const { clinic } = useSession();
  const versionsQuery = usePlanVersionsQuery(patient.id);
  const [selectedVersion, setSelectedVersion] = useState<number>();

  function restoreVersion(version: PlanVersionDetail): void {
    const { history, serverDraft } = session.store.getState();
    session.editContent(restorePlanVersion(history.present, version, serverDraft.effectiveFrom));
    showToast(`Restored version ${version.version} into the draft. You can undo this.`);
    onClose();
  }

  function renderVersions(versions: readonly PlanVersion[]): ReactNode {
    const publishedVersion = versions[0]?.version;
    if (publishedVersion === undefined) {
      return (
        <EmptyState icon={IoTime} headingLevel={3} title="Nothing published yet">
          Each version that you publish is kept here, with its changes.
        </EmptyState>
      );
    }
    const displayedVersion = selectedVersion ?? publishedVersion;
    return (
      <div className={classes.columns}>
        <div role="group" aria-label="Versions">
          {versions.map(({ version, publishedAt, publishedByName }) => (
            <button
              key={version}
              type="button"
              aria-current={version === displayedVersion}
              className={classes.version}
              onClick={() => setSelectedVersion(version)}
            >
              <Group component="span" justify="space-between" fw={600}>
                Version {version} {version === publishedVersion && <Pill tone="food">Live</Pill>}
              </Group>
              <Text span size="sm" c="dimmed">
                {publishedByName}
              </Text>
              <Text span size="sm" c="dimmed">
                {formatDateTime(publishedAt, clinic.timeZone)}
              </Text>
            </button>
          ))}
          <LoadMore query={versionsQuery} />
        </div>
        <VersionDetail
          key={displayedVersion}
          version={displayedVersion}
          onRestore={restoreVersion}
        />
      </div>
    );
  }

  return (
    <Dialog
      title="History"
      description={`Every version published for ${patient.name}`}
      icon={IoTime}
      width={980}
      onClose={onClose}
    >
      <QueryState query={versionsQuery}>{renderVersions}</QueryState>
    </Dialog>
  );
}
