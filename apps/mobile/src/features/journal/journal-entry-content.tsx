import type { JournalEntry } from '@sorrel/contracts';
import { formatDateTime, getMood } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Pill, Text } from '../../components';
import { useTimeZone } from '../../store';
import { SPACING } from '../../theme';
import { SyncBadge } from '../sync-status/sync-badge';
import { MoodFace } from './mood-face';

export function JournalEntryContent({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const mood = getMood(entry.mood);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={<MoodFace mood={mood} />}
        tone={mood.tone}
        title={t(`journal.feelings.${mood.name}`)}
        subtitle={formatDateTime(entry.createdAt, timeZone)}
        trailing={<SyncBadge recordId={entry.id} />}
      />
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {entry.title}
        </Text>
        {entry.body ? <Text selectable>{entry.body}</Text> : null}
        {entry.tags.length > 0 && (
          <View style={styles.tags}>
            {entry.tags.map((tag) => (
              <Pill key={tag} label={tag} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  text: { gap: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
});
