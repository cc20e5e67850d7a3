import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useTheme';
import { formatDuration } from '@/lib/formatting';
import type { RecordingClip } from '@/lib/recordings/types';
import { RADII } from '@/theme';

const WAVEFORM_HEIGHT = 36;
const BAR_SPACING = 5;

function createWaveformPath(amplitudes: readonly number[]): string {
  return amplitudes
    .map((amplitude, index) => {
      const barHeight = Math.max(1, (amplitude / 100) * (WAVEFORM_HEIGHT - 4));
      return `M${(index + 0.5) * BAR_SPACING} ${(WAVEFORM_HEIGHT - barHeight) / 2}v${barHeight}`;
    })
    .join('');
}

interface ClipRowProps {
  clip: RecordingClip;
  /** Null while the clip is not playing. */
  positionSeconds: number | null;
  onToggle(): void;
}

export function ClipRow({ clip, positionSeconds, onToggle }: ClipRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { type, waveform, durationSeconds } = clip;
  const isPlaying = positionSeconds !== null;
  const playedBarCount = Math.ceil(((positionSeconds ?? 0) / durationSeconds) * waveform.length);
  const typeLabel = t(`speciesDetail.voice.types.${type}`);
  const strokeProps = { strokeWidth: 2.6, strokeLinecap: 'round' } as const;
  return (
    <Touchable
      aria-label={t(isPlaying ? 'speciesDetail.voice.stop' : 'speciesDetail.voice.play', { type: typeLabel })}
      style={styles.row}
      onPress={onToggle}
    >
      <View style={[styles.playButton, { backgroundColor: colors.primary }]}>
        <Icon source={isPlaying ? Square : Play} size={18} color="onPrimary" isFilled />
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{typeLabel}</Text>
        <Text variant="secondary">{formatDuration(positionSeconds ?? durationSeconds)}</Text>
      </View>
      <View style={styles.waveform}>
        <Svg
          aria-hidden
          width="100%"
          height={WAVEFORM_HEIGHT}
          viewBox={`0 0 ${waveform.length * BAR_SPACING} ${WAVEFORM_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={createWaveformPath(waveform)}
            stroke={isPlaying ? colors.border : colors.primaryMuted}
            {...strokeProps}
          />
          {playedBarCount > 0 && (
            <Path d={createWaveformPath(waveform.slice(0, playedBarCount))} stroke={colors.primary} {...strokeProps} />
          )}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  playButton: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  labels: { minWidth: 44, flexShrink: 1 },
  waveform: { flex: 1 },
});
