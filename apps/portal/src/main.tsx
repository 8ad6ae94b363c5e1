import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/tokens.css';
import './theme/global.css';
import './configure-zod';

import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { IconContext } from 'react-icons';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/query-client';
import { routes } from './routes';
import { resolveCssVariables, theme } from './theme/theme';

// Icons are decorative: every control has a text label or an aria-label.
const ICON_DEFAULTS: IconContext = { attr: { 'aria-hidden': true }, style: { flexShrink: 0 } };

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

createRoot(rootElement).render(
  <StrictMode>
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
    >
      <IconContext value={ICON_DEFAULTS}>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={createBrowserRouter(routes)} />
        </QueryClientProvider>
      </IconContext>
    </MantineProvider>
  </StrictMode>,
);
