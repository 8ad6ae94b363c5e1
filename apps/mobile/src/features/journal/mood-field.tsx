import { MOODS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText, Field, Touchable } from '../../components';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { MoodFace } from './mood-face';

interface MoodFieldProps {
  value: number | null;
  error?: string;
  onChange: (rating: number) => void;
}

export function MoodField({ value, error, onChange }: MoodFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('journal.fields.mood')} error={error}>
      <View role="radiogroup" style={styles.options}>
        {MOODS.map((mood) => {
          const isSelected = mood.rating === value;
          const backgroundColor = colors[isSelected ? 'accent' : 'surface'];
          const color = isSelected ? 'onAccent' : mood.tone;
          return (
            <Touchable
              key={mood.rating}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mood.rating)}
              style={[styles.option, { backgroundColor }]}
            >
              <MoodFace mood={mood} size={34} color={color} />
              <CompactText
                variant="caption"
                weight="semibold"
                color={color}
                align="center"
                numberOfLines={2}
              >
                {t(`journal.moods.${mood.name}`)}
              </CompactText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
