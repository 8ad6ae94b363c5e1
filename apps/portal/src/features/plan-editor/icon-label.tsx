import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import { getToneStyle, type Tone } from '../../theme/tones';
import classes from './icon-label.module.css';

export interface IconLabelProps {
  icon: IconType;
  tone: Tone;
  label: string;
}

export function IconLabel({ icon: Icon, tone, label }: IconLabelProps): ReactNode {
  return (
    <span className={classes.label} style={{ color: getToneStyle(tone).color }}>
      <Icon size={14} />
      {label}
    </span>
  );
}
