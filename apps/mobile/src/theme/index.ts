export { RING_START_COLORS, type ColorName, type Tone } from './colors';
export * from './dimensions';
export * from './typography';
export * from './use-is-large-text';
export * from './use-layout';
export * from './use-theme';
