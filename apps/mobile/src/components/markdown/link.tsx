import type { PropsWithChildren, ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../theme';
import { useOpenLink } from '../use-open-link';

/** A link to anything but an https address renders as plain text. */
export function Link({ url, children }: PropsWithChildren<{ url: string }>): ReactElement {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  if (!/^https:\/\//i.test(url)) return <Text>{children}</Text>;
  return (
    <Text
      role="link"
      onPress={() => openLink(url)}
      style={{ color: colors.accent, textDecorationLine: 'underline' }}
    >
      {children}
    </Text>
  );
}
