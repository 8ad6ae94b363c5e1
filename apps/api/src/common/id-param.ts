import { Param } from '@nestjs/common';
import { idSchema } from '@sorrel/contracts';

export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
