import { Image } from 'expo-image';
import { type Href, useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { TabFrame } from '@/components/common/TabScreen';
import { Text } from '@/components/common/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAdapters } from '@/hooks/useContainer';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { useUpdateSettings } from '@/hooks/useSettings';
import { SPACING } from '@/theme';

const ILLUSTRATION_KEYS = { welcome: 'luscinia-svecica-male', history: 'carduelis-carduelis-adult' };

const FEATURES = [
  { key: 'offline', icon: WifiOff },
  { key: 'lists', icon: ListChecks },
  { key: 'alerts', icon: BellRing },
] as const;

const HISTORY_ROUTES = [
  { key: 'import', icon: FileInput, href: '/import' },
  { key: 'pastTicks', icon: ListPlus, href: '/past-ticks' },
  { key: 'signIn', icon: LogIn, href: '/account/sign-in' },
] as const;

/** Two pages, shown in place of the tabs until they are finished or skipped. They ask for no permission. */
export function IntroductionScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { assets } = useAdapters();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const updateSettings = useUpdateSettings();
  const [page, setPage] = useState<'welcome' | 'history'>('welcome');
  const isWelcome = page === 'welcome';
  useAndroidBack(isWelcome ? null : () => setPage('welcome'));

  function finishIntroduction(href?: Href) {
    updateSettings({ hasSeenIntroduction: true });
    if (href) router.navigate(href);
  }

  return (
    <TabFrame>
      <ScrollView key={page} contentContainerStyle={styles.content}>
        <Button
          label={t('profile.introduction.skip')}
          variant="surface"
          isCompact
          style={styles.skip}
          onPress={() => finishIntroduction()}
        />
        <Image
          accessibilityLabel=""
          source={assets.getIllustration(ILLUSTRATION_KEYS[page])}
          contentFit="contain"
          style={[styles.image, isStacked && styles.smallImage]}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="display" isCentered>
            {t(`profile.introduction.${page}.title`)}
          </Text>
          <Text color="textSecondary" isCentered>
            {t(`profile.introduction.${page}.text`)}
          </Text>
        </View>
        <Card isFlush>
          {(isWelcome ? FEATURES : HISTORY_ROUTES).map((row) => (
            <Row
              key={row.key}
              title={t(`profile.introduction.rows.${row.key}.title`)}
              titleVariant="bodyStrong"
              subtitle={t(`profile.introduction.rows.${row.key}.text`)}
              leading={<IconTile icon={row.icon} />}
              hasChevron={'href' in row}
              onPress={'href' in row ? () => finishIntroduction(row.href) : undefined}
            />
          ))}
        </Card>
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button
          label={t(`profile.introduction.${page}.action`)}
          onPress={() => (isWelcome ? setPage('history') : finishIntroduction())}
        />
      </View>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SPACING.gutter },
  skip: { alignSelf: 'flex-end', margin: 6 },
  image: { flexGrow: 1, minHeight: 170, marginHorizontal: 24 },
  smallImage: { minHeight: 110 },
  texts: { gap: 4, paddingHorizontal: SPACING.titleInset, paddingBottom: SPACING.gap },
  footer: { paddingHorizontal: SPACING.padding, paddingTop: SPACING.gap, paddingBottom: 12 },
});
