import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useGetSpeciesName } from '@/hooks/useSpecies';
import type { ColorToken } from '@/theme';

interface TickButtonProps {
  speciesId: string;
  isTicked: boolean;
  untickedBackground: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Shows whether a species is ticked, and opens the log form for it. */
export function TickButton({ speciesId, isTicked, untickedBackground, style }: TickButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const name = useGetSpeciesName()(speciesId);
  return (
    <IconButton
      icon={isTicked ? Check : Plus}
      label={t(isTicked ? 'species.logTicked' : 'species.logUnticked', { name })}
      size={32}
      color={isTicked ? 'onPrimary' : 'textSecondary'}
      background={isTicked ? 'primary' : untickedBackground}
      style={style}
      onPress={() => router.navigate({ pathname: '/observations/new', params: { speciesId } })}
    />
  );
}
