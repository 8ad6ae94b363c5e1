import { MantineThemeProvider } from '@mantine/core';
import { Activity, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

const pageContainer = document.createElement('div');
const overlayContainer = document.createElement('div');
// Mantine marks its own container this way, and the print styles hide it by that attribute.
overlayContainer.dataset.portal = 'true';
const overlayTheme = { components: { Portal: { defaultProps: { target: overlayContainer } } } };

function attachContainers(parent: HTMLElement | null): void {
  parent?.append(pageContainer, overlayContainer);
}

interface KeepAliveProps {
  isActive: boolean;
  children: ReactNode;
}

/**
 * Keeps the state of inactive children, such as a half-written form, and stops their effects.
 * `Activity` alone would leave patient data in the document under `display: none`, so pages and
 * dialogs render into containers that are attached only while active.
 */
export function KeepAlive({ isActive, children }: KeepAliveProps): ReactNode {
  return (
    <MantineThemeProvider theme={overlayTheme}>
      {isActive && <div ref={attachContainers} />}
      {createPortal(
        <Activity mode={isActive ? 'visible' : 'hidden'}>{children}</Activity>,
        pageContainer,
      )}
    </MantineThemeProvider>
  );
}
