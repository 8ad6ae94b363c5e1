import { Navigate, replace, type RouteObject } from 'react-router';

import { LoadingState } from './components/loading-state';
import { PatientListPage } from './features/patients/patient-list-page';
import { restoreSession } from './features/session/session-actions';
import { SessionGate } from './features/session/session-gate';
import { AdminGuard } from './layout/admin-guard';
import { ErrorPage } from './layout/error-page';
import { NotFoundPage } from './layout/not-found-page';
import { createLazyRoute } from './lazy-route';

const patientTabRoutes: RouteObject[] = [
  { index: true, loader: () => replace('plan') },
  {
    path: 'plan',
    lazy: createLazyRoute(async () => (await import('./features/plan/plan-tab')).PlanTab),
  },
  {
    path: 'progress',
    lazy: createLazyRoute(
      async () => (await import('./features/progress/progress-tab')).ProgressTab,
    ),
  },
  {
    path: 'logs',
    lazy: createLazyRoute(async () => (await import('./features/logs/logs-tab')).LogsTab),
  },
  {
    path: 'journal',
    lazy: createLazyRoute(async () => (await import('./features/journal/journal-tab')).JournalTab),
  },
  {
    path: 'messages',
    lazy: createLazyRoute(
      async () => (await import('./features/messages/messages-tab')).MessagesTab,
    ),
  },
];

const adminRoutes: RouteObject[] = [
  {
    path: 'templates/new',
    lazy: createLazyRoute(
      async () => (await import('./features/templates/template-editor')).TemplateEditor,
    ),
  },
  {
    path: 'staff',
    lazy: createLazyRoute(async () => (await import('./features/staff/staff-page')).StaffPage),
  },
  {
    path: 'audit',
    lazy: createLazyRoute(async () => (await import('./features/audit/audit-page')).AuditPage),
  },
];

const pageRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/patients" replace /> },
  {
    path: 'account',
    lazy: createLazyRoute(
      async () => (await import('./features/account/account-page')).AccountPage,
    ),
  },
  // Not lazy, because nearly every visit starts here.
  { path: 'patients', Component: PatientListPage },
  {
    path: 'patients/:patientId',
    lazy: createLazyRoute(
      async () => (await import('./features/patient-detail/patient-layout')).PatientLayout,
    ),
    children: patientTabRoutes,
  },
  {
    path: 'templates',
    lazy: createLazyRoute(
      async () => (await import('./features/templates/template-list-page')).TemplateListPage,
    ),
  },
  {
    path: 'templates/:templateId',
    lazy: createLazyRoute(
      async () => (await import('./features/templates/template-page')).TemplatePage,
    ),
  },
  { Component: AdminGuard, children: adminRoutes },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    path: '/',
    loader: restoreSession,
    shouldRevalidate: () => false,
    Component: SessionGate,
    HydrateFallback: LoadingState,
    errorElement: (
      <main>
        <ErrorPage />
      </main>
    ),
    // The inner boundary keeps the header on screen when a page fails.
    children: [{ ErrorBoundary: ErrorPage, children: pageRoutes }],
  },
];
