import { notificationTypeSchema, type NotificationType } from '@sorrel/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Callout, Footnote, ListCard, OpenAppButton, type IconName } from '../../components';
import { usePatientActions, useProfile } from '../../store';
import type { Tone } from '../../theme';
import { useIsNotificationPermissionDenied } from '../notifications/use-notification-permission';
import { SettingSwitchRow } from './setting-switch-row';
import { SettingsSection } from './settings-section';

const ROW_STYLES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  plan: { icon: 'restaurant', tone: 'food' },
  message: { icon: 'chatbubble', tone: 'accent' },
  comment: { icon: 'book', tone: 'sleep' },
};

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation();
  const { notificationSettings } = useProfile();
  const isPermissionDenied = useIsNotificationPermissionDenied();
  // A request carries all three settings, so the rows share one mutation and wait for it.
  const update = useMutation({ mutationFn: usePatientActions().updateProfile });
  return (
    <SettingsSection title={t('settings.notifications.title')}>
      {isPermissionDenied && (
        <>
          <Callout tone="warning" message={t('settings.notifications.denied')} />
          <OpenAppButton
            label={t('settings.notifications.openSettings')}
            openApp={() => Linking.openSettings()}
          />
        </>
      )}
      <ListCard>
        {notificationTypeSchema.options.map((type) => (
          <SettingSwitchRow
            key={type}
            {...ROW_STYLES[type]}
            title={t(`settings.notifications.${type}`)}
            value={notificationSettings[type]}
            saveValue={(value) =>
              update.mutateAsync({
                notificationSettings: { ...notificationSettings, [type]: value },
              })
            }
            isDisabled={update.isPending}
          />
        ))}
      </ListCard>
      <Footnote text={t('settings.notifications.note')} />
    </SettingsSection>
  );
}
