import { colorsTuple, createTheme, rem, type CSSVariablesResolver } from '@mantine/core';

import { componentOverrides } from './component-overrides';
import { getToneStyle, TONES, type Tone } from './tones';

export const theme = createTheme({
  colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(getToneStyle(tone).color)])),
  primaryColor: 'accent',
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  fontSizes: { xs: rem(13), sm: rem(14), md: rem(15), lg: rem(17), xl: rem(20) },
  lineHeights: { xs: '1.231', sm: '1.286', md: '1.334', lg: '1.412', xl: '1.3' },
  headings: {
    sizes: {
      h1: { fontSize: rem(34), lineHeight: rem(40), fontWeight: '700' },
      h2: { fontSize: rem(26), lineHeight: rem(32), fontWeight: '700' },
      h3: { fontSize: rem(20), lineHeight: rem(26), fontWeight: '600' },
      h4: { fontSize: rem(17), lineHeight: rem(24), fontWeight: '600' },
      h5: { fontSize: rem(15), lineHeight: rem(20), fontWeight: '600' },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  radius: {
    xs: rem(7),
    sm: 'var(--radius-cell)',
    md: 'var(--radius-input)',
    lg: 'var(--radius-card)',
    xl: 'var(--radius-pill)',
  },
  defaultRadius: 'md',
  shadows: { sm: 'var(--shadow-card)', md: 'var(--shadow-floating)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: componentOverrides,
});

function listToneVariables(tone: Tone): [string, string][] {
  const { color, backgroundColor } = getToneStyle(tone);
  return [
    [`--mantine-color-${tone}-filled-hover`, `color-mix(in srgb, ${color}, black 14%)`],
    [`--mantine-color-${tone}-light`, backgroundColor],
    [`--mantine-color-${tone}-light-hover`, `color-mix(in srgb, ${backgroundColor}, ${color} 6%)`],
  ];
}

/** Points Mantine's own variables at the tokens. Its default grays fail WCAG contrast. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    ...Object.fromEntries(TONES.flatMap(listToneVariables)),
    '--mantine-color-text': 'var(--color-text-primary)',
    '--mantine-color-dimmed': 'var(--color-text-secondary)',
    '--mantine-color-placeholder': 'var(--color-text-secondary)',
    '--mantine-color-error': 'var(--color-danger)',
    '--mantine-color-default-color': 'var(--color-text-primary)',
    '--mantine-color-gray-0': 'var(--color-background)',
    '--mantine-color-gray-1': 'var(--color-surface-muted)',
    '--mantine-color-gray-2': 'var(--color-divider)',
    '--mantine-color-gray-3': 'var(--color-divider)',
    '--mantine-color-gray-4': 'var(--color-border)',
    '--mantine-color-gray-5': 'var(--color-border)',
    '--mantine-color-gray-6': 'var(--color-text-secondary)',
    '--mantine-color-gray-7': 'var(--color-text-primary)',
  },
});
