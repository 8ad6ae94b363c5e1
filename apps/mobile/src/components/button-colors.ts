import type { ColorName } from '../theme';

export type ButtonVariant =
  'primary' | 'tinted' | 'outlined' | 'surface' | 'muted' | 'plain' | 'danger';

export const BUTTON_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onAccent', fill: 'accent' },
  tinted: { content: 'accent', fill: 'accentMuted' },
  outlined: { content: 'textPrimary', fill: 'surface' },
  surface: { content: 'accent', fill: 'surface' },
  muted: { content: 'textPrimary', fill: 'surfaceMuted' },
  plain: { content: 'accent' },
  danger: { content: 'danger', fill: 'dangerMuted' },
};
