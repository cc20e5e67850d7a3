import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { decodeAudio, encodeClip, measureLoudness, TARGET_LOUDNESS_LUFS } from './audio';
import { MAX_DIRECTORY_BYTES } from './clipStore';
import { runFfmpeg } from './ffmpeg';
import { readManifest } from './manifest';
import { computePeakDecibels } from './samples';
import { createTemporaryDirectory, generateAudio, TONE_EXPRESSION } from './testing/fixtures';

vi.setConfig({ testTimeout: 60_000 });

const BACKGROUND_NOISE = '0.004*(random(0)-0.5)';
const MAX_INDEX_ENTRY_BYTES = 500;

async function encodeGeneratedClip(expression: string, seconds: number) {
  const directory = await createTemporaryDirectory();
  const inputPath = path.join(directory, 'input.wav');
  const clipPath = path.join(directory, 'clip.m4a');
  await writeFile(inputPath, await generateAudio({ expression, seconds }));
  return { clipPath, ...(await encodeClip(inputPath, clipPath)) };
}

describe('encodeClip', () => {
  it('encodes stereo input as mono AAC', async () => {
    const { clipPath } = await encodeGeneratedClip(TONE_EXPRESSION, 2);

    const { stderr } = await runFfmpeg(['-i', clipPath, '-f', 'null', '-']);

    expect(stderr).toMatch(/Audio: aac \(LC\).* 32000 Hz, mono/);
  });

  it('cuts to 15 seconds centred on the song, despite a louder click elsewhere', async () => {
    const expression = `${BACKGROUND_NOISE}+between(t,22,27)*${TONE_EXPRESSION}+0.9*between(t,3,3.05)*sin(2*PI*900*t)`;

    const { durationSeconds, waveform } = await encodeGeneratedClip(expression, 40);

    expect(durationSeconds).toBe(15);
    expect(Math.min(...waveform.slice(17, 31))).toBeGreaterThan(90);
    expect(Math.max(...waveform.slice(0, 15), ...waveform.slice(33))).toBeLessThan(10);
  });

  it('keeps the whole of a recording under 15 seconds', async () => {
    expect((await encodeGeneratedClip(TONE_EXPRESSION, 3)).durationSeconds).toBe(3);
  });

  it('returns a waveform of 48 bars that follows the amplitude', async () => {
    const { waveform } = await encodeGeneratedClip(`if(lt(t,1),0.5,1)*${TONE_EXPRESSION}`, 2);

    expect(waveform).toEqual([...Array(24).fill(50), ...Array(24).fill(100)]);
  });

  it.each([
    { amplitude: 0.005, frequencyHz: 3000 },
    { amplitude: 0.9, frequencyHz: 3000 },
    { amplitude: 0.1, frequencyHz: 150 },
    { amplitude: 0.1, frequencyHz: 10_000 },
  ])('normalizes the loudness of $frequencyHz Hz at amplitude $amplitude', async ({ amplitude, frequencyHz }) => {
    const { clipPath } = await encodeGeneratedClip(`${amplitude}*sin(2*PI*${frequencyHz}*t)`, 3);

    const loudness = await measureLoudness(await decodeAudio(clipPath));

    // decodeAudio's high-pass filter attenuates 150 Hz by 1.6 dB.
    expect(Math.abs(loudness - TARGET_LOUDNESS_LUFS)).toBeLessThan(2);
  });

  it('keeps short calls below full scale', async () => {
    const { clipPath } = await encodeGeneratedClip(`lt(mod(t,0.5),0.002)*${TONE_EXPRESSION}`, 3);

    expect(computePeakDecibels(await decodeAudio(clipPath))).toBeLessThan(0);
  });

  it('rejects silence', async () => {
    await expect(encodeGeneratedClip('0', 2)).rejects.toThrow('audio is silent');
  });

  it('rejects audio under half a second', async () => {
    await expect(encodeGeneratedClip(TONE_EXPRESSION, 0.2)).rejects.toThrow('the minimum is 0.5 s');
  });

  it('fits the whole manifest in the size limit when every clip is 15 seconds of noise', async () => {
    const { clipPath } = await encodeGeneratedClip('random(0)-0.5', 15);

    const totalBytes = ((await stat(clipPath)).size + MAX_INDEX_ENTRY_BYTES) * (await readManifest()).length;

    expect(totalBytes).toBeLessThan(MAX_DIRECTORY_BYTES);
  });
});
