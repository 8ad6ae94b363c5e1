import {
  DndContext,
  DragOverlay,
  MouseSensor,
  pointerWithin,
  TouchSensor,
  useDndContext,
  useSensor,
  useSensors,
  type Active,
  type Announcements,
  type CollisionDetection,
  type DragEndEvent,
  type Over,
} from '@dnd-kit/core';
import type { ReactNode } from 'react';

import { moveItem } from '../editor-actions';
import { useEditor } from '../editor-context';
import { useAddTemplate } from '../template-panel/use-add-template';
import { isRowAccepted, type DragData, type DropData } from './drag-data';
import classes from './drag.module.css';

// A shorter movement is a click, and a shorter touch is a tap or a scroll.
const MOUSE_OPTIONS = { activationConstraint: { distance: 6 } };
const TOUCH_OPTIONS = { activationConstraint: { delay: 250, tolerance: 6 } };
const AUTO_SCROLL_OPTIONS = { threshold: { x: 0, y: 0.06 } };

function getDragData(active: Active): DragData {
  return active.data.current as DragData;
}

function getDropData(target: Pick<Over, 'data'>): DropData {
  return target.data.current as DropData;
}

function getDragTitle(active: Active): string {
  const dragData = getDragData(active);
  return 'item' in dragData ? dragData.item.title : dragData.template.name;
}

const ANNOUNCEMENTS: Announcements = {
  onDragStart: ({ active }) => `Picked up ${getDragTitle(active)}.`,
  onDragOver: () => undefined,
  onDragEnd: ({ active }) => `Dropped ${getDragTitle(active)}.`,
  onDragCancel: () => 'Nothing was moved.',
};

const detectCollisions: CollisionDetection = (input) =>
  pointerWithin({
    ...input,
    droppableContainers: input.droppableContainers.filter((container) =>
      isRowAccepted(getDragData(input.active), getDropData(container).cell.row),
    ),
  });

function DragPreview(): ReactNode {
  const { active } = useDndContext();
  return (
    <DragOverlay dropAnimation={null}>
      {active && <div className={classes.overlay}>{getDragTitle(active)}</div>}
    </DragOverlay>
  );
}

export function DragProvider({ children }: { children: ReactNode }): ReactNode {
  const editor = useEditor();
  const addTemplate = useAddTemplate();
  const sensors = useSensors(
    useSensor(MouseSensor, MOUSE_OPTIONS),
    useSensor(TouchSensor, TOUCH_OPTIONS),
  );

  function handleDragEnd({ active, over }: DragEndEvent): void {
    if (!over) return;
    const dragData = getDragData(active);
    const { cell, index } = getDropData(over);
    if ('item' in dragData) moveItem(editor, dragData.item, cell, index);
    else addTemplate({ templateId: dragData.template.id, cell });
  }

  return (
    <DndContext
      sensors={sensors}
      autoScroll={AUTO_SCROLL_OPTIONS}
      collisionDetection={detectCollisions}
      accessibility={{ announcements: ANNOUNCEMENTS }}
      onDragEnd={handleDragEnd}
    >
      {children}
      <DragPreview />
    </DndContext>
  );
}
