import type { ReactElement } from 'react';

import { NumberField } from './number-field';
import type { LogFormControlProps } from './use-log-form';

export function WaterFields({ control }: LogFormControlProps): ReactElement {
  return <NumberField control={control} name="water" />;
}
