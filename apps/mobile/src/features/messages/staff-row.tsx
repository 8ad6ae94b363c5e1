import type { Sender, SenderRole } from '@sorrel/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components';
import { SPACING, type Tone } from '../../theme';

const AVATAR_SIZE = 34;
export const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + SPACING.sm;

const ROLE_TONES: Record<SenderRole, Tone> = {
  patient: 'accent',
  provider: 'food',
  coach: 'activity',
  admin: 'sleep',
};

/** A row on the care team's side. Without `sender`, the avatar's column stays empty. */
export function StaffRow({
  sender,
  children,
}: PropsWithChildren<{ sender?: Sender }>): ReactElement {
  return (
    <View style={styles.staffRow}>
      <View style={styles.avatarColumn}>
        {sender && (
          <Avatar
            name={sender.senderName}
            tone={ROLE_TONES[sender.senderRole]}
            size={AVATAR_SIZE}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  staffRow: { flexDirection: 'row', alignItems: 'center' },
  avatarColumn: { alignSelf: 'flex-end', width: AVATAR_COLUMN_WIDTH },
});
