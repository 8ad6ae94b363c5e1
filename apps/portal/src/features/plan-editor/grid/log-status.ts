import type { LogEntry } from '@sorrel/contracts';
import { formatNumber, getMealStatus } from '@sorrel/domain';
import {
  IoCheckmarkCircle,
  IoEllipseOutline,
  IoPieChart,
  IoRemoveCircle,
  IoSwapHorizontal,
} from 'react-icons/io5';

import type { IconLabelProps } from '../icon-label';

const NOT_LOGGED: IconLabelProps = { icon: IoEllipseOutline, tone: 'neutral', label: 'Not logged' };

/** `entry` has the id of a meal or an exercise, which may have been renamed since she logged it. */
export function describeLogStatus(entry: LogEntry | undefined, itemTitle: string): IconLabelProps {
  if (!entry) return NOT_LOGGED;
  if (entry.type !== 'food') return { icon: IoCheckmarkCircle, tone: 'food', label: 'Done' };

  const portionFactor = entry.values.portionFactor ?? 1;
  const portionText = portionFactor === 1 ? '' : ` (${formatNumber(portionFactor * 100)}%)`;
  const { name } = entry.values;
  const nameText = name === itemTitle ? '' : `: ${name}`;
  switch (getMealStatus(entry)) {
    case 'eaten':
      return { icon: IoCheckmarkCircle, tone: 'food', label: `Eaten${portionText}${nameText}` };
    case 'partly_eaten':
      return { icon: IoPieChart, tone: 'food', label: `Ate part${portionText}${nameText}` };
    case 'swapped':
      return {
        icon: IoSwapHorizontal,
        tone: 'water',
        label: `Swapped${portionText}${nameText}`,
      };
    case 'skipped':
      return { icon: IoRemoveCircle, tone: 'warning', label: 'Skipped' };
    case 'not_logged':
      return NOT_LOGGED;
  }
}
