import { useEffect, useState, type ReactElement } from 'react';

import { ListCard, SwitchRow } from '../../apps/mobile/src/components';
import type { FakeNetwork } from '../fakes/mobile/fake-network';

export function NetworkSection({ network }: { network: FakeNetwork }): ReactElement {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return (
    <ListCard>
      <SwitchRow
        icon="wifi"
        title="Network"
        subtitle="While it is off, the app is offline and every request fails."
        value={isOnline}
        onValueChange={network.setOnline}
      />
    </ListCard>
  );
}
