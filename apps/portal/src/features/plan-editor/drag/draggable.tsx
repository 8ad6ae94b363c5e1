import { useDraggable } from '@dnd-kit/core';
import { useId, type ReactNode } from 'react';

import type { DragData } from './drag-data';

interface DraggableProps {
  data: DragData;
  isDisabled?: boolean;
  className?: string;
  children: ReactNode;
}

/** dnd-kit renders its hooks' components throughout a drag. `children` are not rendered again. */
export function Draggable({ data, isDisabled, className, children }: DraggableProps): ReactNode {
  const { setNodeRef, listeners, isDragging } = useDraggable({
    id: useId(),
    data,
    disabled: isDisabled,
  });
  return (
    <div
      ref={setNodeRef}
      className={className}
      style={{ opacity: isDragging ? 0.4 : undefined }}
      {...listeners}
    >
      {children}
    </div>
  );
}
