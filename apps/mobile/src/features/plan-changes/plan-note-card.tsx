import type { PlanNote } from '@sorrel/contracts';
import { formatDate, getTimestampDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Text } from '../../components';
import { useTimeZone } from '../../store';
import { SIZE } from '../../theme';

export function PlanNoteCard({ note, publishedAt, publishedByName }: PlanNote): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(getTimestampDate(publishedAt, useTimeZone()), 'monthDay');
  return (
    <Card style={styles.card}>
      <Avatar name={publishedByName} size={SIZE.touchTarget} />
      <View style={styles.text}>
        <Text variant="label" weight="semibold" color="textSecondary">
          {t('planChanges.noteFrom', { name: publishedByName, date })}
        </Text>
        <Text>{note}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14 },
  text: { flex: 1 },
});
