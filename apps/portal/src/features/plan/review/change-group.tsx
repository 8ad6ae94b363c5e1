import { Text, Title, VisuallyHidden } from '@mantine/core';
import type { PlanItemChange } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { IoArrowForward } from 'react-icons/io5';

import { Pill } from '../../../components/pill';
import { CHANGE_STYLES } from '../../plan-editor/change-styles';
import classes from './change-group.module.css';

interface ChangeGroupProps {
  title: string;
  summary?: ReactNode;
  children: ReactNode;
}

export function ChangeGroup({ title, summary, children }: ChangeGroupProps): ReactNode {
  return (
    <div>
      <div className={classes.header}>
        <Title order={4} size="h5">
          {title}
        </Title>
        <Text size="sm" c="dimmed">
          {summary}
        </Text>
      </div>
      <ul aria-label={title} className={classes.rows}>
        {children}
      </ul>
    </div>
  );
}

export interface ChangeValue {
  title: string;
  details?: string;
}

interface ChangeRowProps {
  type: PlanItemChange['type'];
  label: string;
  previousValue?: ChangeValue;
  value?: ChangeValue;
  badge?: ReactNode;
}

export function ChangeRow({ type, label, previousValue, value, badge }: ChangeRowProps): ReactNode {
  const { tone, icon, label: typeLabel } = CHANGE_STYLES[type];
  const isTitleUnchanged = previousValue?.title === value?.title;
  return (
    <li className={classes.row}>
      <Pill tone={tone} icon={icon}>
        {typeLabel}
      </Pill>
      <Text c="dimmed">{label}</Text>
      <div className={classes.values}>
        {previousValue && (
          <div>
            <Text component="del" td={isTitleUnchanged ? 'none' : 'line-through'} c="dimmed">
              {previousValue.title}
            </Text>
            <Text size="sm" c="dimmed" td={isTitleUnchanged ? 'line-through' : 'none'}>
              {previousValue.details}
            </Text>
          </div>
        )}
        {previousValue && value && (
          <>
            <IoArrowForward size={17} />
            <VisuallyHidden>becomes</VisuallyHidden>
          </>
        )}
        {value && (
          <div>
            <Text fw={600}>{value.title}</Text>
            <Text size="sm" c="dimmed">
              {value.details}
            </Text>
          </div>
        )}
        {badge && <div className={classes.badge}>{badge}</div>}
      </div>
    </li>
  );
}
