import { NOTIFICATION_TEXTS } from '@sorrel/contracts';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '../../apps/mobile/src/components';

export function NotificationsSection({ onTap }: { onTap: (text: string) => void }): ReactElement {
  return (
    <ListCard>
      {Object.values(NOTIFICATION_TEXTS).map((text) => (
        <ListRow
          key={text}
          icon="notifications"
          title={text}
          subtitle="Simulate a tap on this notification."
          onPress={() => onTap(text)}
        />
      ))}
    </ListCard>
  );
}
