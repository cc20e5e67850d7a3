import { loadMetroModule } from './metroModule';

/** `files` maps the paths below assets/ to what Metro would give for each. */
function loadAdapter(files) {
  return loadMetroModule('services/device/bundledAssets.ts', (directory, _isRecursive, pattern) => {
    const prefix = directory.endsWith('recordings') ? 'recordings/' : 'illustrations/';
    const keys = Object.keys(files)
      .filter((file) => file.startsWith(prefix))
      .map((file) => file.replace(prefix, './'))
      .filter((key) => pattern.test(key));
    return Object.assign((key) => files[key.replace('./', prefix)], { keys: () => keys });
  }).bundledAssetsAdapter;
}

it('finds an illustration and its thumbnail by key', () => {
  const adapter = loadAdapter({
    'illustrations/parus-major-adult.webp': 1,
    'illustrations/thumbnails/parus-major-adult.webp': 2,
  });

  expect([adapter.getIllustration('parus-major-adult'), adapter.getThumbnail('parus-major-adult')]).toEqual([1, 2]);
});

it('lists and finds imported recordings', () => {
  const clips = [{ key: 'parus-major-song' }];
  const adapter = loadAdapter({ 'recordings/index.json': clips, 'recordings/parus-major-song.m4a': 3 });

  expect(adapter.listRecordings()).toEqual(clips);
  expect(adapter.getRecording('parus-major-song')).toBe(3);
});

it('has no recordings before the import has run', () => {
  const adapter = loadAdapter({ 'recordings/README.md': 4 });

  expect(adapter.listRecordings()).toEqual([]);
  expect(adapter.getRecording('parus-major-song')).toBeUndefined();
});
