import { Button, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoCreateOutline } from 'react-icons/io5';

import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { usePatient } from '../../patient-detail/use-patient';
import { formatTarget, TARGET_FIELDS, TARGET_NAMES } from './target-fields';
import classes from './targets-card.module.css';
import { TargetsDialog } from './targets-dialog';
import type { PlanSettings } from './targets-form';

interface TargetsCardProps {
  content: PlanSettings;
  onChange: (settings: PlanSettings) => void;
}

export function TargetsCard({ content, onChange }: TargetsCardProps): ReactNode {
  const { unitSystem, currentDate } = usePatient();
  const [isDialogOpen, dialog] = useDisclosure();
  const { targets, startDate } = content;

  return (
    <Card aria-label="Daily targets" p={10} pl={20} className={classes.card}>
      <div>
        <Title order={2} size="h4">
          Daily targets
        </Title>
        <Text size="xs" c="dimmed">
          {startDate > currentDate ? 'Plan starts' : 'Plan began'}{' '}
          {formatDate(startDate, 'monthDay')}
        </Text>
      </div>
      <ul className={classes.targets}>
        {TARGET_NAMES.filter((name) => targets[name] !== null).map((name) => (
          <li key={name} className={classes.target}>
            <IconTile icon={TARGET_FIELDS[name].icon} tone={TARGET_FIELDS[name].tone} />
            <div>
              <Text size="xs" c="dimmed">
                {TARGET_FIELDS[name].label}
              </Text>
              <Text fw={600}>{formatTarget(name, targets[name], unitSystem)}</Text>
            </div>
          </li>
        ))}
      </ul>
      <Button variant="light" leftSection={<IoCreateOutline />} onClick={dialog.open}>
        Edit targets
      </Button>
      {isDialogOpen && (
        <TargetsDialog settings={content} onSave={onChange} onClose={dialog.close} />
      )}
    </Card>
  );
}
