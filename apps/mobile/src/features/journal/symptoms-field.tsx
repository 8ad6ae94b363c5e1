import { SYMPTOM_TAGS, toggleElement } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field } from '../../components';
import { SPACING } from '../../theme';

interface SymptomsFieldProps {
  value: string[];
  error?: string;
  onChange: (tags: string[]) => void;
}

export function SymptomsField({ value, error, onChange }: SymptomsFieldProps): ReactElement {
  const { t } = useTranslation();
  // An entry keeps a tag that this version of the app does not offer.
  const tags = [...new Set([...SYMPTOM_TAGS, ...value])];

  return (
    <Field label={t('journal.fields.tags')} labelNote={t('logForm.optional')} error={error}>
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            fill="surface"
            isSelected={value.includes(tag)}
            onPress={() => onChange(toggleElement(value, tag))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
