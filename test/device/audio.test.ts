import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioAdapter } from '@/services/device/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function playClip() {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const listener = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  const stopClip = audioAdapter.playClip(1, listener);
  return { player, listener, stopClip, emitStatus: player.addListener.mock.calls[0][1] };
}

beforeEach(() => {
  setAudioModeAsync.mockResolvedValue(undefined);
});

it('plays in silent mode, and not in the background', async () => {
  const { player } = playClip();

  await flushPromises();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: false });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('does not start a clip that was stopped while the audio mode was being set', async () => {
  const { player, stopClip } = playClip();

  stopClip();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
});

it('releases the native player once, however often it is stopped', () => {
  const { player, stopClip } = playClip();

  stopClip();
  stopClip();

  expect(player.release).toHaveBeenCalledTimes(1);
});

it.each([
  [{ currentTime: 2.5 }, 'onProgress', [2.5]],
  [{ didJustFinish: true }, 'onEnd', []],
  [{ error: 'Decoder failed' }, 'onError', []],
])('reports the status %j to %s', (status, callbackName, expectedArguments) => {
  const { listener, emitStatus } = playClip();

  emitStatus(status);

  expect(listener[callbackName].mock.calls).toEqual([expectedArguments]);
});

it('reports a refused audio session as an error', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));
  const { listener } = playClip();

  await flushPromises();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

it('reports no error for a clip that is already stopped', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));
  const { listener, stopClip } = playClip();

  stopClip();
  await flushPromises();

  expect(listener.onError).not.toHaveBeenCalled();
});
