export const SAMPLE_RATE = 32_000;
export const CLIP_SECONDS = 15;

const WAVEFORM_BAR_COUNT = 48;
const FRAME_LENGTH = SAMPLE_RATE / 10;
const NOISE_FLOOR_QUANTILE = 0.2;

/**
 * Returns the `CLIP_SECONDS` of mono `samples` with the most sound above the noise floor. The square root of each
 * frame's level lets sustained song outscore one loud click, and the tapered window keeps sound away from the cuts.
 */
export function selectBestExcerpt(samples: Float32Array): Float32Array {
  const excerptLength = CLIP_SECONDS * SAMPLE_RATE;
  if (samples.length <= excerptLength) return samples;

  const levels = Array.from({ length: Math.floor(samples.length / FRAME_LENGTH) }, (_, index) =>
    computeRms(samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH)),
  );
  const noiseFloor = levels.toSorted((first, second) => first - second)[
    Math.floor(levels.length * NOISE_FLOOR_QUANTILE)
  ];
  const frameScores = levels.map((level) => Math.sqrt(Math.max(0, level - 2 * (noiseFloor ?? 0))));

  const windowFrameCount = excerptLength / FRAME_LENGTH;
  const windowScores = Array.from({ length: levels.length - windowFrameCount + 1 }, (_, startIndex) =>
    frameScores
      .slice(startIndex, startIndex + windowFrameCount)
      .reduce((sum, score, index) => sum + score * Math.sin((Math.PI * (index + 0.5)) / windowFrameCount) ** 0.25, 0),
  );
  const startSample = windowScores.indexOf(Math.max(...windowScores)) * FRAME_LENGTH;
  return samples.subarray(startSample, startSample + excerptLength);
}

/** Returns the RMS of equal segments of `samples`, scaled so that the loudest is 100. */
export function computeWaveform(samples: Float32Array): number[] {
  const segmentLength = Math.floor(samples.length / WAVEFORM_BAR_COUNT);
  const levels = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    computeRms(samples.subarray(index * segmentLength, (index + 1) * segmentLength)),
  );
  const maximumLevel = Math.max(...levels, Number.EPSILON);
  return levels.map((level) => Math.round((100 * level) / maximumLevel));
}

export function computePeakDecibels(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}
