import type { RecordingClip } from '../../lib/recordings/types';
import { runFfmpeg } from './ffmpeg';
import { computePeakDecibels, computeWaveform, SAMPLE_RATE, selectBestExcerpt } from './samples';

export const TARGET_LOUDNESS_LUFS = -18;

/** Lets the whole manifest fit the size limit, with room for local clips. */
const BIT_RATE = '44k';
/** The encoder's default low-pass at this bit rate would remove the song of Goldcrest and Treecreeper. */
const CUTOFF_HZ = 12_000;
/** Removes wind rumble and keeps the Bittern's boom, at about 150 Hz. */
const HIGH_PASS_FILTER = 'highpass=f=100,highpass=f=100';
const PEAK_LIMIT_DECIBELS = -3;
const MAX_LIMITING_DECIBELS = 6;
const SILENCE_LUFS = -70;
const FADE_SECONDS = 0.05;
const MIN_INPUT_SECONDS = 0.5;
const MAX_INPUT_SECONDS = 600;
/** Excludes playlist formats, through which a downloaded file could make ffmpeg open other files. */
const INPUT_FORMATS = 'wav,mp3,ogg,flac,mov,aac,aiff,matroska';
const PCM_ARGUMENTS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];

export type ClipProperties = Pick<RecordingClip, 'durationSeconds' | 'waveform'>;

/** Writes the best excerpt of `inputPath` to `outputPath` as loudness-normalized mono AAC in an MP4 container. */
export async function encodeClip(inputPath: string, outputPath: string): Promise<ClipProperties> {
  const excerpt = selectBestExcerpt(await decodeAudio(inputPath));
  const durationSeconds = excerpt.length / SAMPLE_RATE;
  if (durationSeconds < MIN_INPUT_SECONDS) {
    throw new Error(`audio lasts ${durationSeconds.toFixed(2)} s; the minimum is ${MIN_INPUT_SECONDS} s`);
  }
  const loudness = await measureLoudness(excerpt);
  if (loudness <= SILENCE_LUFS) throw new Error('audio is silent');

  // One constant gain, because dynamic normalization would raise the noise between phrases.
  const gainDecibels = Math.min(
    TARGET_LOUDNESS_LUFS - loudness,
    PEAK_LIMIT_DECIBELS + MAX_LIMITING_DECIBELS - computePeakDecibels(excerpt),
  );
  const filters = [
    `volume=${gainDecibels.toFixed(2)}dB`,
    `alimiter=limit=${PEAK_LIMIT_DECIBELS}dB:level=false`,
    `afade=t=in:d=${FADE_SECONDS}`,
    `afade=t=out:st=${durationSeconds - FADE_SECONDS}:d=${FADE_SECONDS}`,
  ];
  await runFfmpeg(
    [
      ...[...PCM_ARGUMENTS, '-i', 'pipe:0', '-af', filters.join(',')],
      ...['-c:a', 'aac', '-b:a', BIT_RATE, '-cutoff', String(CUTOFF_HZ)],
      ...['-movflags', '+faststart', '-f', 'ipod', `file:${outputPath}`],
    ],
    excerpt,
  );
  return { durationSeconds: Math.round(durationSeconds * 10) / 10, waveform: computeWaveform(excerpt) };
}

export async function decodeAudio(inputPath: string): Promise<Float32Array> {
  const { stdout } = await runFfmpeg([
    ...['-v', 'error', '-format_whitelist', INPUT_FORMATS, '-i', `file:${inputPath}`],
    ...['-t', String(MAX_INPUT_SECONDS), '-vn', '-af', HIGH_PASS_FILTER, ...PCM_ARGUMENTS, 'pipe:1'],
  ]);
  // The copy aligns the bytes to 4, which a pooled Buffer does not guarantee.
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Returns the integrated loudness of `samples` in LUFS, as defined by EBU R 128. */
export async function measureLoudness(samples: Float32Array): Promise<number> {
  const { stderr } = await runFfmpeg([...PCM_ARGUMENTS, '-i', 'pipe:0', '-af', 'ebur128', '-f', 'null', '-'], samples);
  const loudness = /Integrated loudness:\s+I:\s+(-?[\d.]+) LUFS/.exec(stderr)?.[1];
  if (!loudness) throw new Error('ffmpeg reported no integrated loudness');
  return Number(loudness);
}
