import type { DEVICES } from './devices';
import { captureEmptyApp, captureFullApp } from './phone-flows';
import { captureEmptyPortal, captureFullPortal } from './portal-flows';
import type { Recorder } from './recorder';
import type { DataSet } from './sample-database';

export interface Scenario {
  device: keyof typeof DEVICES;
  colorScheme?: 'light' | 'dark';
  dataSet?: DataSet;
  runFlow: (recorder: Recorder) => Promise<void>;
}

/** Each key names an output directory. */
export const SCENARIOS: Record<string, Scenario> = {
  'phone-light': { device: 'phone', runFlow: captureFullApp },
  'phone-empty-dark': { device: 'phone', colorScheme: 'dark', runFlow: captureEmptyApp },
  'phone-small-empty': { device: 'smallPhone', runFlow: captureEmptyApp },
  'phone-small-long': { device: 'smallPhone', dataSet: 'long-imperial', runFlow: captureFullApp },
  'phone-large-dark': { device: 'largePhone', colorScheme: 'dark', runFlow: captureFullApp },
  'tablet-light': { device: 'landscapeTablet', runFlow: captureFullApp },
  'tablet-empty': { device: 'landscapeTablet', runFlow: captureEmptyApp },
  'tablet-portrait-long-dark': {
    device: 'portraitTablet',
    colorScheme: 'dark',
    dataSet: 'long-imperial',
    runFlow: captureFullApp,
  },
  'portal-1440': { device: 'desktop', runFlow: captureFullPortal },
  'portal-1024-long': {
    device: 'smallDesktop',
    dataSet: 'long-imperial',
    runFlow: captureFullPortal,
  },
  'portal-1024-empty': { device: 'smallDesktop', runFlow: captureEmptyPortal },
};
