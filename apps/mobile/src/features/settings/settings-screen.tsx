import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ListCard, ListRow, SplitView, TabScreen } from '../../components';
import { useProfile } from '../../store';
import { SIZE, useLayout } from '../../theme';
import { DisclaimerScreen } from '../disclaimer/disclaimer-screen';
import { HealthAccessScreen } from '../health/health-access-screen';
import { HealthPrivacyScreen } from '../health/health-privacy-screen';
import { PasskeysScreen } from '../passkeys/passkeys-screen';
import { ProfileScreen } from '../profile/profile-screen';
import { AppLockRow } from './app-lock-row';
import { HealthSection } from './health-section';
import { NotificationsSection } from './notifications-section';
import { SettingsSection } from './settings-section';
import { SignOutButton } from './sign-out-button';

/** A phone opens the route. A tablet shows its screen beside the list. */
const DETAIL_SCREENS = {
  '/settings/profile': ProfileScreen,
  '/settings/health-access': HealthAccessScreen,
  '/settings/passkeys': PasskeysScreen,
  '/settings/disclaimer': DisclaimerScreen,
  '/health-privacy': HealthPrivacyScreen,
};
type DetailRoute = keyof typeof DETAIL_SCREENS;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { name } = useProfile();
  const [detailRoute, setDetailRoute] = useState<DetailRoute>('/settings/profile');
  const Detail = DETAIL_SCREENS[detailRoute];

  function openDetail(route: DetailRoute): void {
    if (isTablet) setDetailRoute(route);
    else router.navigate(route);
  }

  const list = (
    <TabScreen title={t('settings.title')}>
      <ListCard>
        <ListRow
          icon={<Avatar name={name} tone="accent" size={SIZE.touchTarget} />}
          title={name}
          subtitle={t('settings.profileSummary')}
          onPress={() => openDetail('/settings/profile')}
        />
      </ListCard>
      <HealthSection onOpenAccess={() => openDetail('/settings/health-access')} />
      <NotificationsSection />
      <SettingsSection title={t('settings.privacy')}>
        <ListCard>
          <AppLockRow />
          <ListRow
            icon="key"
            title={t('passkeys.title')}
            subtitle={t('passkeys.summary')}
            onPress={() => openDetail('/settings/passkeys')}
          />
          <ListRow
            icon="shield-checkmark"
            tone="water"
            title={t('health.privacy.title')}
            onPress={() => openDetail('/health-privacy')}
          />
          <ListRow
            icon="medkit"
            tone="food"
            title={t('settings.disclaimer')}
            onPress={() => openDetail('/settings/disclaimer')}
          />
        </ListCard>
      </SettingsSection>
      <SignOutButton />
    </TabScreen>
  );
  const isProfileOpen = detailRoute === '/settings/profile';
  const detail = (
    <>
      {/* Hidden rather than unmounted, so that opening another detail keeps unsaved edits. */}
      <View style={{ flex: 1, display: isProfileOpen ? 'flex' : 'none' }}>
        <ProfileScreen />
      </View>
      {!isProfileOpen && <Detail />}
    </>
  );
  return <SplitView list={list} detail={detail} />;
}
