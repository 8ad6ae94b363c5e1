import type { JournalEntry } from '@sorrel/contracts';
import { getMood, getTimestampDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, Pill, Text, Touchable } from '../../components';
import { formatRelativeDate } from '../../i18n';
import { useCurrentDate, useRecordSyncState, useTimeZone } from '../../store';
import { SPACING, useTheme } from '../../theme';
import { SyncBadge } from '../sync-status/sync-badge';
import { MoodFace } from './mood-face';

const VISIBLE_TAG_COUNT = 3;
const SELECTION_BORDER_WIDTH = 2;

interface JournalCardProps {
  entry: JournalEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function JournalCard({ entry, isSelected, onPress }: JournalCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, title, body, tags, comments } = entry;
  const mood = getMood(entry.mood);
  const date = getTimestampDate(entry.createdAt, useTimeZone());
  const dateText = formatRelativeDate(date, useCurrentDate(), 'short');
  const hasPills = useRecordSyncState(id) !== 'synced' || tags.length + comments.length > 0;
  const hiddenTagCount = tags.length - VISIBLE_TAG_COUNT;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()}>
      <Card style={[styles.card, { borderColor: colors[isSelected ? 'accent' : 'surface'] }]}>
        <View style={styles.header}>
          <IconTile icon={<MoodFace mood={mood} />} tone={mood.tone} />
          <View style={styles.heading}>
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="label" color="textSecondary">
              {`${dateText} · ${t(`journal.feelings.${mood.name}`)}`}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        {body ? <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text> : null}
        {hasPills && (
          <View style={styles.pills}>
            <SyncBadge recordId={id} />
            {tags.slice(0, VISIBLE_TAG_COUNT).map((tag) => (
              <Pill key={tag} label={tag} />
            ))}
            {hiddenTagCount > 0 && (
              <Pill label={t('journal.moreTags', { count: hiddenTagCount })} />
            )}
            {comments.length > 0 && (
              <View style={styles.commentBadge}>
                <Pill
                  label={t('journal.commentCount', { count: comments.length })}
                  tone="accent"
                  icon="chatbubble"
                />
              </View>
            )}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  commentBadge: { marginLeft: 'auto' },
});
