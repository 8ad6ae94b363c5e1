import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ScreenTitle, Text } from '../../components';
import { useIsInForeground } from '../../store';
import { COMPACT_FONT_SCALE, SPACING, useLayout, useTheme } from '../../theme';
import { useIsAppLocked } from '../app-lock/use-app-lock';
import { useChat } from './chat-provider';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { margin, tabBarInset } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { history } = useChat();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isAppLocked = useIsAppLocked();

  const isVisible = isFocused && isInForeground && !isAppLocked;
  useEffect(() => {
    history.setVisible(isVisible);
    return () => history.setVisible(false);
  }, [history, isVisible]);

  return (
    // The keyboard covers the tab bar, so the space that clears the tab bar counts toward it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-tabBarInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.header,
          { paddingTop: insets.top + SPACING.sm, borderColor: colors.divider },
        ]}
      >
        <View style={{ paddingHorizontal: margin }}>
          <ScreenTitle title={t('navigation.tabs.messages')} />
          {!isKeyboardVisible && (
            <View style={styles.notice}>
              <Icon name="information-circle-outline" size={18} color="textSecondary" />
              <Text
                variant="small"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.noticeText}
              >
                {t('messages.notice')}
              </Text>
            </View>
          )}
        </View>
      </View>
      <MessageList />
      <View style={{ paddingHorizontal: margin, paddingBottom: tabBarInset + SPACING.md }}>
        <MessageComposer />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingBottom: SPACING.md, borderBottomWidth: 1 },
  notice: { flexDirection: 'row', gap: 6, paddingLeft: SPACING.xs },
  noticeText: { flex: 1 },
});
