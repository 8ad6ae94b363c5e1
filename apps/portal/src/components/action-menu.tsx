import { ActionIcon, Menu } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoEllipsisHorizontal } from 'react-icons/io5';

interface MenuAction {
  label: string;
  icon: IconType;
  isHidden?: boolean;
  onSelect: () => void;
}

interface ActionMenuProps {
  label: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ label, actions }: ActionMenuProps): ReactNode {
  const buttonRef = useRef<HTMLButtonElement>(null);

  function selectAction(action: MenuAction): void {
    // A dialog restores focus to the element that opened it, and the menu item will be gone.
    buttonRef.current?.focus();
    action.onSelect();
  }

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon ref={buttonRef} aria-label={label}>
          <IoEllipsisHorizontal />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={220}>
        {actions
          .filter((action) => !action.isHidden)
          .map((action) => (
            <Menu.Item
              key={action.label}
              leftSection={<action.icon size={18} />}
              onClick={() => selectAction(action)}
            >
              {action.label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
