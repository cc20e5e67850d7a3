import Bird from 'lucide-react-native/icons/bird';
import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { AlertsCard } from '@/components/alerts/AlertsCard';
import { Card } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { MenuRow } from '@/components/common/MenuRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TabScreen } from '@/components/common/TabScreen';
import { TransferCard } from '@/components/transfer/TransferCard';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

function AppearanceCard() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Card isFlush>
      <MenuRow
        icon={SunMoon}
        title={t('profile.theme.title')}
        value={useSetting('theme')}
        options={(['system', 'light', 'dark'] as const).map((value) => ({ value, label: t(`profile.theme.${value}`) }))}
        onChange={(theme) => updateSettings({ theme })}
      />
      <MenuRow
        icon={Languages}
        title={t('profile.language.title')}
        value={useSetting('language')}
        options={(['system', 'sv', 'en'] as const).map((value) => ({ value, label: t(`profile.language.${value}`) }))}
        onChange={(language) => updateSettings({ language })}
      />
      <MenuRow
        icon={Bird}
        title={t('profile.speciesNames.title')}
        value={useSetting('speciesNameLanguage')}
        options={(['sv', 'en'] as const).map((value) => ({ value, label: t(`profile.speciesNames.${value}`) }))}
        onChange={(speciesNameLanguage) => updateSettings({ speciesNameLanguage })}
      />
    </Card>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.profile')}>
      <AccountCard />
      <SectionTitle title={t('profile.sections.alerts')} />
      <AlertsCard />
      <SectionTitle title={t('profile.sections.data')} />
      <TransferCard />
      <SectionTitle title={t('profile.sections.appearance')} />
      <AppearanceCard />
      <SectionTitle title={t('profile.sections.about')} />
      <Card isFlush>
        <LinkRow icon={BookOpen} title={t('profile.credits')} subtitle={t('profile.creditsHint')} href="/credits" />
      </Card>
    </TabScreen>
  );
}
