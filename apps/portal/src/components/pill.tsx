import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import { getFilledToneStyle, getToneStyle, type Tone } from '../theme/tones';
import classes from './pill.module.css';

interface PillProps {
  tone?: Tone;
  icon?: IconType;
  isFilled?: boolean;
  children: ReactNode;
}

export function Pill({ tone = 'neutral', icon: Icon, isFilled, children }: PillProps): ReactNode {
  return (
    <span className={classes.pill} style={isFilled ? getFilledToneStyle(tone) : getToneStyle(tone)}>
      {Icon && <Icon size={14} />}
      {children}
    </span>
  );
}
