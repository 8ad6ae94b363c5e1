import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { SwitchRow, useToast } from '../../components';
import { describeError } from '../../i18n';

interface SettingSwitchRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'onValueChange'> {
  saveValue: (value: boolean) => Promise<unknown>;
}

/** Shows the new value while it is saved. If saving fails, shows the error and `value` again. */
export function SettingSwitchRow({
  value,
  saveValue,
  isDisabled = false,
  ...rowProps
}: SettingSwitchRowProps): ReactElement {
  const showToast = useToast();
  const change = useMutation({
    mutationFn: saveValue,
    onError: (error) => showToast({ message: describeError(error), isError: true }),
  });
  return (
    <SwitchRow
      {...rowProps}
      value={change.isPending ? change.variables : value}
      onValueChange={change.mutate}
      isDisabled={isDisabled || change.isPending}
    />
  );
}
