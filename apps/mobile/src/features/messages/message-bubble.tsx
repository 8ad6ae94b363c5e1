import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { SPACING, useTheme } from '../../theme';
import { MessagePhoto } from './message-photo';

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

const styles = StyleSheet.create({
  bubble: { maxWidth: '79%', borderRadius: 22 },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  staffBubble: { borderBottomLeftRadius: 6 },
  photoBubble: { width: 260, padding: SPACING.xs },
  text: { maxWidth: 520, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
