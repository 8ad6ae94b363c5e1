import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { Button, Icon, ScreenTitle, Touchable } from '../../apps/mobile/src/components';
import { RADIUS, SIZE, SPACING, useTheme } from '../../apps/mobile/src/theme';
import type { FakeAdapters } from '../fakes/mobile/create-fake-adapters';
import { BiometricsSection } from './biometrics-section';
import { HealthSection } from './health-section';
import { NetworkSection } from './network-section';
import { NotificationsSection } from './notifications-section';

/** Controls for the fake adapters, opened from a handle at the screen's right edge. */
export function DevPanel({ adapters }: { adapters: FakeAdapters }): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="dev-panel-handle"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.border }]}
      >
        <Icon name="build" size={12} color="surface" />
      </Touchable>
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ScrollView
          style={{ backgroundColor: colors.background }}
          contentContainerStyle={styles.content}
        >
          <ScreenTitle
            title="Dev panel"
            action={<Button label="Done" isCompact onPress={() => setIsOpen(false)} />}
          />
          <NetworkSection network={adapters.network} />
          <BiometricsSection biometrics={adapters.biometrics} />
          <HealthSection adapters={adapters} />
          <NotificationsSection
            onTap={(text) => {
              setIsOpen(false);
              adapters.pushNotifications.tapNotification(text);
            }}
          />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SPACING.lg,
    height: SIZE.tabBar,
    borderTopLeftRadius: RADIUS.cell,
    borderBottomLeftRadius: RADIUS.cell,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 64 },
});
