import type { CalendarDate } from '@sorrel/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components';
import { useCurrentDate, usePlan } from '../../store';
import { SPACING, useIsLargeText, useLayout } from '../../theme';

export interface DayHeaderProps {
  date: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function HeaderActions({
  date,
  onSelectDate,
  isCollapsed = false,
}: DayHeaderProps & { isCollapsed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const isLargeText = useIsLargeText();
  const currentDate = useCurrentDate();
  const hasPlan = usePlan() !== null;
  const variant = isCollapsed ? 'plain' : 'surface';
  const isLabelVisible = !isCollapsed && date === currentDate && !isNarrow && !isLargeText;
  const shoppingProps = {
    icon: 'basket-outline',
    label: t('shopping.title'),
    variant,
    onPress: () => router.navigate({ pathname: '/shopping-list', params: { date } }),
  } as const;

  return (
    <View style={styles.actions}>
      {date !== currentDate && (
        <Button
          label={t('common.today')}
          accessibilityLabel={t('today.backToToday')}
          variant={variant}
          isCompact
          onPress={() => onSelectDate(currentDate)}
        />
      )}
      {hasPlan &&
        (isLabelVisible ? (
          <Button {...shoppingProps} isCompact />
        ) : (
          <IconButton {...shoppingProps} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
