import type { ReactNode } from 'react';

import { EditorDialogs } from './dialogs/editor-dialogs';
import { DragProvider } from './drag/drag-provider';
import classes from './editor-layout.module.css';
import { WeekGrid } from './grid/week-grid';
import { TemplatePanel } from './template-panel/template-panel';

/** The grid and the template panel, with `summary` above the grid. */
export function EditorWorkspace({ summary }: { summary: ReactNode }): ReactNode {
  return (
    <>
      <DragProvider>
        <div className={classes.workspace}>
          {summary}
          <WeekGrid />
          <TemplatePanel />
        </div>
      </DragProvider>
      <EditorDialogs />
    </>
  );
}
