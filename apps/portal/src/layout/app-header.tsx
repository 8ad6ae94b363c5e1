import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoAlbums,
  IoAlbumsOutline,
  IoIdCard,
  IoIdCardOutline,
  IoPeople,
  IoPeopleOutline,
  IoShieldCheckmark,
  IoShieldCheckmarkOutline,
} from 'react-icons/io5';

import { Brand } from '../components/brand';
import { IconNavLink } from '../components/icon-nav-link';
import { useIsAdmin, useSession } from '../features/session/use-session';
import classes from './app-header.module.css';
import { UserMenu } from './user-menu';

const STAFF_LINKS = [
  { to: '/patients', label: 'Patients', icon: IoPeopleOutline, activeIcon: IoPeople },
  { to: '/templates', label: 'Templates', icon: IoAlbumsOutline, activeIcon: IoAlbums },
];

const ADMIN_LINKS = [
  ...STAFF_LINKS,
  { to: '/staff', label: 'Staff', icon: IoIdCardOutline, activeIcon: IoIdCard },
  {
    to: '/audit',
    label: 'Audit log',
    icon: IoShieldCheckmarkOutline,
    activeIcon: IoShieldCheckmark,
  },
];

export function AppHeader(): ReactNode {
  const { clinic } = useSession();
  const links = useIsAdmin() ? ADMIN_LINKS : STAFF_LINKS;
  return (
    <header className={classes.header}>
      <Brand />
      <nav aria-label="Main" className={classes.navigation}>
        {links.map((link) => (
          <IconNavLink key={link.to} {...link} className={classes.link} />
        ))}
      </nav>
      <Text c="dimmed" truncate className={classes.clinicName}>
        {clinic.name}
      </Text>
      <UserMenu />
    </header>
  );
}
