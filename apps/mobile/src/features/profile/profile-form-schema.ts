import {
  profileUpdateSchema,
  type CalendarDate,
  type Profile,
  type ProfileUpdate,
  type UnitSystem,
} from '@sorrel/contracts';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { formatHeightInput, parseHeightInput, type HeightInput } from './height-input';

export interface ProfileFormValues {
  name: string;
  birthDate: CalendarDate | null;
  unitSystem: UnitSystem;
  /** Named like the request's field, so that it receives that field's validation error. */
  heightCm: HeightInput;
}

export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfileUpdate>;

export function getProfileFormValues(profile: Profile): ProfileFormValues {
  const { name, birthDate, unitSystem, heightCm } = profile;
  return { name, birthDate, unitSystem, heightCm: formatHeightInput(heightCm) };
}

/** Converts the form's text, then applies the rules that the server applies. */
export function createProfileFormSchema(
  storedHeightCm: number | null,
): z.ZodType<ProfileUpdate, ProfileFormValues> {
  return z
    .transform((values: ProfileFormValues): ProfileUpdate => ({
      ...values,
      heightCm: parseHeightInput(values.heightCm, values.unitSystem, storedHeightCm),
    }))
    .pipe(profileUpdateSchema);
}
