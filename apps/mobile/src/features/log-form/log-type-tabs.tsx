import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, Icon, SegmentedControl, Touchable } from '../../components';
import { RADIUS, SPACING, useLayout, useTheme } from '../../theme';
import type { LogFormType } from './log-form-values';
import { LOG_TYPE_STYLES } from './log-type-styles';
import { rowStyles } from './row-styles';

const TABS = ['food', 'activity', 'body', 'water', 'sleep'] as const;

interface LogTypeTabsProps {
  type: LogFormType;
  onChange: (type: LogFormType) => void;
}

/** Steps have no tab of their own: they are a choice on the Activity tab. */
export function LogTypeTabs({ type, onChange }: LogTypeTabsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const selectedTab = type === 'steps' ? 'activity' : type;
  return (
    <>
      <View role="tablist" style={[rowStyles.row, isNarrow && styles.narrowRow]}>
        {TABS.map((tab) => {
          const { icon, tone } = LOG_TYPE_STYLES[tab];
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-label={t(`logs.types.${tab}`)}
              aria-selected={isSelected}
              onPress={() => onChange(tab)}
              style={[
                styles.tab,
                { backgroundColor: colors[isSelected ? 'accent' : 'surfaceMuted'] },
              ]}
            >
              <Icon name={icon} size={24} color={isSelected ? 'onAccent' : tone} />
              <CompactText
                variant={isNarrow ? 'caption' : 'label'}
                weight="semibold"
                color={isSelected ? 'onAccent' : 'textPrimary'}
              >
                {t(`logs.types.${tab}`)}
              </CompactText>
            </Touchable>
          );
        })}
      </View>
      {selectedTab === 'activity' && (
        <SegmentedControl
          label={t('logForm.activityKind')}
          options={[
            { value: 'activity', label: t('logForm.workout') },
            { value: 'steps', label: t('logs.types.steps') },
          ]}
          value={type}
          onChange={onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  narrowRow: { gap: SPACING.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: 2,
    borderRadius: RADIUS.input,
  },
});
