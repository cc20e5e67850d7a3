import { act, screen, userEvent } from '@testing-library/react-native';

import { createCustomList, createObservation } from '../support/factories';
import { createFakeAssets } from '../support/fakes/device';
import { renderApp } from '../support/renderApp';

const URL = '/species/parus-major';

function createClip(type) {
  return {
    key: `parus-major-${type}`,
    speciesId: 'parus-major',
    type,
    durationSeconds: 15,
    waveform: [10, 90],
    recordist: 'Test Recordist',
    license: 'CC0 1.0',
    source: 'other',
    pageUrl: 'https://recordings.example/1',
  };
}

async function renderWithClips() {
  const assets = createFakeAssets({ listRecordings: () => [createClip('song'), createClip('call')] });
  return (await renderApp(URL, { adapters: { assets } })).adapters.audio.playbacks;
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

describe('recordings', () => {
  it('plays nothing by itself', async () => {
    expect(await renderWithClips()).toEqual([]);
  });

  it('stops one recording when another starts', async () => {
    const playbacks = await renderWithClips();
    await pressButton('Play: Song');

    await pressButton('Play: Call');

    expect(playbacks.map(({ isStopped }) => isStopped)).toEqual([true, false]);
  });

  it('stops when another screen opens', async () => {
    const playbacks = await renderWithClips();
    await pressButton('Play: Song');

    await pressButton('Tick / Log observation');

    expect(playbacks).toMatchObject([{ isStopped: true }]);
  });

  it('does not repeat a recording that has ended', async () => {
    const playbacks = await renderWithClips();
    await pressButton('Play: Song');

    act(() => playbacks[0].onEnd());

    expect(playbacks).toMatchObject([{ isStopped: true }]);
  });

  it('reports a recording that cannot be played', async () => {
    const playbacks = await renderWithClips();
    await pressButton('Play: Song');

    act(() => playbacks[0].onError());

    expect(screen.getByText('The recording could not be played.')).toBeVisible();
  });

  it('links to the source page in a build without the clip', async () => {
    const { adapters } = await renderApp(URL);

    await userEvent.press(screen.getByRole('link', { name: /Song: listen online/ }));

    expect(adapters.system.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/xeno-canto\.org\//));
  });
});

describe('range', () => {
  it('describes the chosen season in a sentence', async () => {
    await renderApp('/species/apus-apus');

    await userEvent.press(screen.getByRole('radio', { name: 'Winter' }));

    expect(screen.getByText('In winter (December–February) it is rarely or never reported.')).toBeVisible();
  });

  it('shows the origin instead of a Swedish range for a taxon without counts', async () => {
    await renderApp('/species/aethia-psittacula');

    expect(screen.getByRole('img', { name: /^World map/ })).toBeVisible();
    expect(screen.queryByRole('img', { name: /^Map of Sweden/ })).toBeNull();
  });
});

it('shows the first and the latest observation', async () => {
  const observations = [
    createObservation({ observedOn: '2026-05-15', placeName: 'Gärdet' }),
    createObservation({ observedOn: '2019-06-14', placeName: 'Abisko' }),
    createObservation({ observedOn: '2022-01-01' }),
  ];

  await renderApp(URL, { observations });

  expect(screen.getByLabelText('First: 14 Jun 2019 · Abisko')).toBeVisible();
  expect(screen.getByLabelText('Latest: Today · Gärdet')).toBeVisible();
});

it('adds the species to a list without ticking it', async () => {
  const { getRecords } = await renderApp(URL, { lists: [createCustomList({ speciesIds: ['upupa-epops'] })] });
  await pressButton('Add to list');

  await userEvent.press(await screen.findByRole('button', { name: /Öland/ }));

  expect(getRecords()).toMatchObject({ lists: [{ speciesIds: ['upupa-epops', 'parus-major'] }], observations: [] });
});
