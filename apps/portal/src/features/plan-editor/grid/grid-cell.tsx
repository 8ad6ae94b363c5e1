import type { PlanItem } from '@sorrel/contracts';
import { getCellKey, getWeekStart, type PlanCell, type PlanItemChange } from '@sorrel/domain';
import { useEffect, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';

import { Droppable } from '../drag/droppable';
import { moveItem } from '../editor-actions';
import { useEditor } from '../editor-context';
import { listWeekStarts } from '../editor-weeks';
import { ROW_STYLES } from '../row-styles';
import { getAdjacentCell, getMoveDestination, STEPS_BY_KEY } from './grid-keys';
import { ItemCard } from './item-card';
import { ItemMenu } from './item-menu';
import { RemovedItemCard } from './removed-item-card';
import { UnplannedMealCards } from './unplanned-meal-cards';
import classes from './week-grid.module.css';

interface GridCellProps {
  cell: PlanCell;
  items: readonly PlanItem[];
  changes: readonly PlanItemChange[];
}

function focusCell(cellElement: HTMLElement, itemId: string | undefined): void {
  const cards = [...cellElement.querySelectorAll<HTMLElement>('[data-item-id]')];
  // An added item is the last card, and `reusePublishedIds` may have changed its id.
  const control = itemId
    ? (cards.find((card) => card.dataset.itemId === itemId) ?? cards.at(-1))
    : cellElement.querySelector('button');
  (control ?? cellElement).focus();
}

export function GridCell({ cell, items, changes }: GridCellProps): ReactNode {
  const editor = useEditor();
  const { selection, setSelection } = editor;
  const cellRef = useRef<HTMLDivElement>(null);
  const [isHovered, setIsHovered] = useState(false);
  const isSelected = getCellKey(selection) === getCellKey(cell);
  const isEditable = editor.isDateEditable(cell.date);
  // Only the selected cell is in the tab order. The arrow keys reach the others.
  const tabIndex = isSelected ? 0 : -1;
  const { label, noun } = ROW_STYLES[cell.row];
  const dayLabel = editor.labels.formatDay(cell.date);

  useEffect(() => {
    if (isSelected && selection.shouldFocus && cellRef.current) {
      focusCell(cellRef.current, selection.itemId);
    }
  }, [isSelected, selection]);

  function handleKeyDown(event: KeyboardEvent): void {
    const { target, currentTarget } = event;
    const step = STEPS_BY_KEY[event.key];
    // React also delivers the events of the item menu, which is outside the cell in the DOM.
    const isInCell = target instanceof HTMLElement && currentTarget.contains(target);
    if (!step || !isInCell || target.ariaExpanded === 'true' || event.altKey || event.metaKey)
      return;
    event.preventDefault();

    const item = items.find(({ id }) => id === target.dataset.itemId);
    if (event.shiftKey && item) {
      const destination = getMoveDestination(item, items, step);
      if (destination && isEditable && editor.isDateEditable(destination.cell.date)) {
        moveItem(editor, item, destination.cell, destination.index);
      }
      return;
    }
    const nextCell = getAdjacentCell(cell, step);
    if (nextCell && listWeekStarts(editor.dateRange).includes(getWeekStart(nextCell.date))) {
      setSelection({ ...nextCell, shouldFocus: true });
    }
  }

  return (
    <div
      ref={cellRef}
      role="gridcell"
      aria-label={`${label}, ${dayLabel}`}
      aria-selected={isSelected}
      aria-readonly={!isEditable}
      tabIndex={isEditable || items.length > 0 ? undefined : tabIndex}
      className={classes.cell}
      onFocus={isSelected ? undefined : () => setSelection(cell)}
      onKeyDown={handleKeyDown}
      onPointerEnter={(event) => setIsHovered(event.buttons === 0)}
      onPointerLeave={() => setIsHovered(false)}
    >
      <Droppable data={{ cell }} isDisabled={!isEditable}>
        {items.map((item, index) => (
          <Droppable key={item.id} data={{ cell, index }} isDisabled={!isEditable}>
            <ItemCard
              item={item}
              changeType={changes.find((change) => change.item.id === item.id)?.type}
              tabIndex={tabIndex}
            />
            {/* A menu on each of a week's cards would dominate the grid's render time. */}
            {(isSelected || isHovered) && !editor.isReadOnly && <ItemMenu item={item} />}
          </Droppable>
        ))}
        <UnplannedMealCards cell={cell} />
        {changes
          .filter((change) => change.type === 'removed')
          .map(({ item }) => (
            <RemovedItemCard key={item.id} item={item} tabIndex={tabIndex} />
          ))}
        {isEditable && items.length === 0 && (
          <button
            type="button"
            aria-label={`Add ${noun} on ${dayLabel}`}
            tabIndex={tabIndex}
            className={classes.addButton}
            onClick={() => editor.openDialog({ type: 'itemForm', cell })}
          >
            <IoAdd size={16} />
            <span>Add {noun}</span>
          </button>
        )}
      </Droppable>
    </div>
  );
}
