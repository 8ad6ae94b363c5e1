import { useDroppable } from '@dnd-kit/core';
import { useId, type ReactNode } from 'react';

import type { DropData } from './drag-data';
import classes from './drag.module.css';

interface DroppableProps {
  data: DropData;
  isDisabled: boolean;
  children: ReactNode;
}

export function Droppable({ data, isDisabled, children }: DroppableProps): ReactNode {
  const { setNodeRef, isOver } = useDroppable({ id: useId(), data, disabled: isDisabled });
  return (
    <div ref={setNodeRef} className={classes.droppable} data-over={isOver || undefined}>
      {children}
    </div>
  );
}
