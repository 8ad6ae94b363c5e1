import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { NavLink } from 'react-router';

import classes from './icon-nav-link.module.css';

interface IconNavLinkProps {
  to: string;
  label: string;
  icon: IconType;
  activeIcon: IconType;
  className?: string;
  badge?: ReactNode;
}

export function IconNavLink({
  to,
  label,
  icon: Icon,
  activeIcon: ActiveIcon,
  className,
  badge,
}: IconNavLinkProps): ReactNode {
  return (
    <NavLink to={to} className={[classes.link, className].join(' ')}>
      {({ isActive }) => (
        <>
          {isActive ? <ActiveIcon size={19} /> : <Icon size={19} />}
          {label}
          {badge}
        </>
      )}
    </NavLink>
  );
}
