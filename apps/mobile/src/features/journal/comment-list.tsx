import type { JournalComment } from '@sorrel/contracts';
import { formatDateTime } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListCard, SectionHeader, Text } from '../../components';
import { useTimeZone } from '../../store';
import { SPACING } from '../../theme';

export function CommentList({ comments }: { comments: readonly JournalComment[] }): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  return (
    <>
      <SectionHeader title={t('journal.comments')} />
      <ListCard>
        {comments.length === 0 && (
          <Text variant="label" color="textSecondary" style={styles.comment}>
            {t('journal.noComments')}
          </Text>
        )}
        {comments.map(({ id, staffName, createdAt, body }) => (
          <View key={id} accessible style={styles.comment}>
            <View style={styles.author}>
              <Avatar name={staffName} />
              <View style={styles.authorText}>
                <Text variant="label" weight="semibold">
                  {staffName}
                </Text>
                <Text variant="small" color="textSecondary">
                  {formatDateTime(createdAt, timeZone)}
                </Text>
              </View>
            </View>
            <Text selectable>{body}</Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  comment: { gap: SPACING.sm, paddingVertical: 14 },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  authorText: { flex: 1 },
});
