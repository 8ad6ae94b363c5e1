import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BrandMark,
  Button,
  Callout,
  GradientBackground,
  ListCard,
  ListRow,
  Text,
  useColumnStyle,
} from '../../components';
import { describeErrorReason } from '../../i18n';
import { useSession } from '../../store';
import { SPACING, useLayout } from '../../theme';

// In a shorter window, the feature list would push the disclaimer out of view.
const FEATURE_LIST_MIN_HEIGHT = 720;

function openSignIn(): void {
  router.navigate('/sign-in');
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const { bottomInset } = useLayout();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const availableHeight = useWindowDimensions().height - insets.top - bottomInset;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <GradientBackground height={460} />
      <ScrollView contentContainerStyle={[columnStyle, styles.content]}>
        <View style={styles.brand}>
          <BrandMark size={96} />
          <Text role="heading" variant="display" color="accent" style={styles.appName}>
            {t('common.appName')}
          </Text>
          <Text variant="heading" weight="regular" align="center">
            {t('auth.welcome.tagline')}
          </Text>
        </View>
        {availableHeight >= FEATURE_LIST_MIN_HEIGHT && (
          <ListCard>
            <ListRow icon="restaurant" tone="food" title={t('auth.welcome.plan')} />
            <ListRow icon="stats-chart" tone="water" title={t('auth.welcome.progress')} />
            <ListRow icon="chatbubbles" title={t('auth.welcome.careTeam')} />
          </ListCard>
        )}
        <ListCard>
          <ListRow
            icon="medkit-outline"
            isIconAtTop
            tone="neutral"
            title={t('disclaimer.title')}
            subtitle={t('disclaimer.summary')}
          />
        </ListCard>
      </ScrollView>
      <View style={[columnStyle, styles.actions]}>
        {endReason && <Callout tone="warning" message={describeErrorReason(endReason)} />}
        <View>
          <Button label={t('auth.welcome.invitation')} onPress={openSignIn} />
          <Button label={t('auth.welcome.signIn')} variant="plain" onPress={openSignIn} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  appName: { fontSize: 44, lineHeight: 52, marginTop: SPACING.xs },
  actions: { gap: SPACING.md, paddingTop: SPACING.sm },
});
