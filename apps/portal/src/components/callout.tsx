import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircle } from 'react-icons/io5';

import { getToneStyle, type Tone } from '../theme/tones';
import classes from './callout.module.css';

interface CalloutProps {
  tone: Tone;
  icon?: IconType;
  title?: string;
  /** A control at the trailing edge. */
  action?: ReactNode;
  children: ReactNode;
}

export function Callout({
  tone,
  icon: Icon = IoAlertCircle,
  title,
  action,
  children,
}: CalloutProps): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={classes.callout}
      style={getToneStyle(tone)}
    >
      <div className={classes.content}>
        <Icon size={20} />
        <div>
          {title && (
            <Text fw={600} mb={2}>
              {title}
            </Text>
          )}
          <div className={classes.message}>{children}</div>
        </div>
      </div>
      {action}
    </div>
  );
}
