import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CompactText, Icon, Touchable } from '../../components';
import { RADIUS, SPACING, useTheme } from '../../theme';

interface EditableRowProps {
  onEdit: () => void;
  onDelete: () => void;
}

/** A press edits and a swipe reveals Delete. Screen readers get Delete as a custom action. */
export function EditableRow({
  onEdit,
  onDelete,
  children,
}: PropsWithChildren<EditableRowProps>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.dangerMuted }]}
        >
          <Icon name="trash-outline" size={20} color="danger" />
          <CompactText variant="caption" weight="semibold" color="danger">
            {t('common.delete')}
          </CompactText>
        </Touchable>
      )}
    >
      <Touchable
        accessibilityHint={t('logs.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete()}
        onPress={() => onEdit()}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    marginVertical: SPACING.sm,
    marginLeft: SPACING.md,
    borderRadius: RADIUS.tile,
  },
});
