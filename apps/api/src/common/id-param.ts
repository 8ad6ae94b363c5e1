import { Param } from '@nestjs/common';
import { idSchema } from '@sorrel/contracts';

import { createFieldException } from './validation';

/** Like `@Param(name, { schema: idSchema })`, whose error would not name the parameter. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, {
    transform(value: unknown) {
      const result = idSchema.safeParse(value);
      if (!result.success) throw createFieldException(name, 'invalid_format', 'must be a UUID');
      return result.data;
    },
  });
}
