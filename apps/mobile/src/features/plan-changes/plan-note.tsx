import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Text } from '../../components';
import { SIZE } from '../../theme';

export function PlanNote({ authorName, note }: { authorName: string; note: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar name={authorName} size={SIZE.touchTarget} />
      <View style={styles.text}>
        <Text variant="label" weight="semibold" color="textSecondary">
          {t('planChanges.noteFrom', { name: authorName })}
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
