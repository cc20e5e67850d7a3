import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useAdapters } from '@/hooks/useContainer';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { Species } from '@/lib/catalog/types';
import { joinDetails } from '@/lib/formatting';
import { formatSourceLabel } from '@/lib/recordings/credits';
import { buildRecordingRows } from '@/lib/recordings/rows';
import type { RecordingCredit } from '@/lib/recordings/types';
import { getRecordingSources } from '@/services/guideContent';

import { ClipRow } from './ClipRow';

function formatCredit(credit: RecordingCredit): string {
  return joinDetails(credit.recordist, formatSourceLabel(credit), credit.license);
}

/** The recordings and the voice text. It renders nothing for a species that has neither. */
export function VoiceCard({ species, voiceText }: { species: Species; voiceText: string | undefined }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { playingKey, positionSeconds, toggleClip } = useClipPlayer();
  const rows = buildRecordingRows(species, useAdapters().assets.listRecordings(), getRecordingSources());
  if (rows.length === 0 && voiceText === undefined) return null;

  return (
    <Card title={t('speciesDetail.voice.title')}>
      {voiceText !== undefined && <Text>{voiceText}</Text>}
      {rows.map((row) =>
        row.kind === 'clip' ? (
          <View key={row.key}>
            <ClipRow
              clip={row}
              positionSeconds={row.key === playingKey ? positionSeconds : null}
              onToggle={() => toggleClip(row.key)}
            />
            <Touchable role="link" hitSlop={{ bottom: 12 }} style={styles.credit} onPress={() => openUrl(row.pageUrl)}>
              <Text variant="caption">{joinDetails(formatCredit(row), t('speciesDetail.voice.edited'))}</Text>
            </Touchable>
          </View>
        ) : (
          <Touchable key={row.key} role="link" style={styles.link} onPress={() => openUrl(row.pageUrl)}>
            <IconTile icon={ExternalLink} size={46} />
            <View style={styles.linkTexts}>
              <Text variant="bodyStrong">
                {t('speciesDetail.voice.listenOnline', { type: t(`speciesDetail.voice.types.${row.type}`) })}
              </Text>
              <Text variant="caption">{formatCredit(row)}</Text>
            </View>
          </Touchable>
        ),
      )}
      {rows.length > 0 && <Text variant="secondary">{t('speciesDetail.voice.playbackEthics')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: 26, justifyContent: 'center' },
  link: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  linkTexts: { flex: 1 },
});
