import { useState, type ReactElement } from 'react';

import { ListCard, SwitchRow } from '../../apps/mobile/src/components';
import type { FakeBiometrics } from '../fakes/mobile/fake-biometrics';

export function BiometricsSection({ biometrics }: { biometrics: FakeBiometrics }): ReactElement {
  const [isMatching, setIsMatching] = useState(biometrics.getResult() === 'authenticated');
  return (
    <ListCard>
      <SwitchRow
        icon="finger-print"
        title="Biometric match"
        subtitle="While it is off, every unlock attempt fails."
        value={isMatching}
        onValueChange={(value) => {
          biometrics.setResult(value ? 'authenticated' : 'failed');
          setIsMatching(value);
        }}
      />
    </ListCard>
  );
}
