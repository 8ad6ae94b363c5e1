import type { MantineThemeComponents } from '@mantine/core';

import classes from './component-overrides.module.css';

// Plain objects, because `Component.extend` would add each component to the entry bundle.
export const componentOverrides: MantineThemeComponents = {
  ActionIcon: {
    defaultProps: { size: 'var(--control-height)', radius: 'xl', variant: 'default' },
    classNames: { root: classes.actionIcon },
  },
  Anchor: { defaultProps: { fw: 600, underline: 'always' } },
  Button: {
    defaultProps: { radius: 'xl' },
    classNames: { root: classes.button, section: classes.buttonSection },
  },
  Checkbox: { defaultProps: { size: 'md', radius: 'xs' } },
  Combobox: { classNames: { option: classes.option } },
  Input: { classNames: { wrapper: classes.inputContainer, input: classes.input } },
  InputWrapper: {
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: { label: classes.label, description: classes.hint, error: classes.hint },
  },
  Menu: {
    defaultProps: { position: 'bottom-end', shadow: 'md', withInitialFocusPlaceholder: false },
    classNames: { item: classes.option },
  },
  Notification: { classNames: { root: classes.toast, description: classes.toastMessage } },
  Pill: { classNames: { root: classes.tag } },
  Popover: { defaultProps: { shadow: 'md' } },
  Radio: { defaultProps: { size: 'md' } },
  SegmentedControl: {
    defaultProps: { color: 'accent', radius: 'xl', withItemsBorders: false },
    classNames: { root: classes.segments, label: classes.segment },
  },
};
