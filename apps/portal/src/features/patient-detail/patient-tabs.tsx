import { VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoBook,
  IoBookOutline,
  IoCalendar,
  IoCalendarOutline,
  IoChatbubble,
  IoChatbubbleOutline,
  IoList,
  IoListOutline,
  IoStatsChart,
  IoStatsChartOutline,
} from 'react-icons/io5';
import { useMatch } from 'react-router';

import { IconNavLink } from '../../components/icon-nav-link';
import { usePageTitle } from '../../components/use-page-title';
import classes from './patient-tabs.module.css';

const TABS = [
  { to: 'plan', label: 'Plan', icon: IoCalendarOutline, activeIcon: IoCalendar },
  { to: 'progress', label: 'Progress', icon: IoStatsChartOutline, activeIcon: IoStatsChart },
  { to: 'logs', label: 'Logs', icon: IoListOutline, activeIcon: IoList },
  { to: 'journal', label: 'Journal', icon: IoBookOutline, activeIcon: IoBook },
  { to: 'messages', label: 'Messages', icon: IoChatbubbleOutline, activeIcon: IoChatbubble },
];

export function PatientTabs({ unreadMessageCount }: { unreadMessageCount: number }): ReactNode {
  const activePath = useMatch('/patients/:patientId/:tab/*')?.params.tab;
  usePageTitle(TABS.find((tab) => tab.to === activePath)?.label ?? 'Patient');

  const unreadBadge = unreadMessageCount > 0 && (
    <span className={classes.badge}>
      {unreadMessageCount}
      <VisuallyHidden> unread</VisuallyHidden>
    </span>
  );

  return (
    <nav aria-label="Patient" className={classes.tabs}>
      {TABS.map((tab) => (
        <IconNavLink
          key={tab.to}
          {...tab}
          className={classes.tab}
          badge={tab.to === 'messages' && unreadBadge}
        />
      ))}
    </nav>
  );
}
