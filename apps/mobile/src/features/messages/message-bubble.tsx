import type { Sender, SenderRole } from '@sorrel/contracts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Text, type IconName } from '../../components';
import { SPACING, useTheme, type ColorName, type Tone } from '../../theme';
import { MessagePhoto } from './message-photo';

const AVATAR_SIZE = 34;
export const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + SPACING.sm;

const ROLE_TONES: Record<SenderRole, Tone> = {
  patient: 'accent',
  provider: 'food',
  coach: 'activity',
  admin: 'sleep',
};

interface MessageBubbleProps {
  isOwnSide: boolean;
  text?: string;
  imageUrl?: string | null;
}

export function MessageBubble({
  isOwnSide,
  text,
  imageUrl,
  children,
}: PropsWithChildren<MessageBubbleProps>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bubble,
        isOwnSide ? styles.ownBubble : styles.staffBubble,
        imageUrl ? styles.photoBubble : null,
        { backgroundColor: isOwnSide ? colors.accent : colors.surface },
      ]}
    >
      {imageUrl ? <MessagePhoto imageUrl={imageUrl} /> : null}
      {text ? (
        <Text selectable color={isOwnSide ? 'onAccent' : 'textPrimary'} style={styles.text}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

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

interface DeliveryStatusProps {
  text: string;
  icon: IconName;
  iconColor?: ColorName;
}

export function DeliveryStatus({
  text,
  icon,
  iconColor = 'textSecondary',
}: DeliveryStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={17} color={iconColor} />
      <Text variant="label" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '79%', borderRadius: 22 },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  staffBubble: { borderBottomLeftRadius: 6 },
  photoBubble: { width: 260, padding: SPACING.xs },
  text: { maxWidth: 520, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  staffRow: { flexDirection: 'row', alignItems: 'center' },
  avatarColumn: { alignSelf: 'flex-end', width: AVATAR_COLUMN_WIDTH },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
});
