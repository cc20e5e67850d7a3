import { buildRecordingRows } from '@/lib/recordings/rows';
import type { RecordingClip, RecordingSource, RecordingType } from '@/lib/recordings/types';

const species = { id: 'parus-major', soundKeys: ['parus-major-song', 'parus-major-call'] };
const songSource: RecordingSource = {
  type: 'song',
  recordist: 'Manifest Recordist',
  license: 'CC BY-NC-SA 4.0',
  source: 'xeno-canto',
  pageUrl: 'https://xeno-canto.org/1',
};
const callSource: RecordingSource = { ...songSource, type: 'call', pageUrl: 'https://xeno-canto.org/2' };
const sources = { 'parus-major-song': songSource, 'parus-major-call': callSource };

function createClip(type: RecordingType, speciesId = species.id): RecordingClip {
  return {
    key: `${speciesId}-${type}`,
    speciesId,
    type,
    durationSeconds: 15,
    waveform: [0, 100],
    recordist: 'Clip Recordist',
    license: 'CC0 1.0',
    source: 'other',
    pageUrl: 'https://example.org/clip',
  };
}

describe('buildRecordingRows', () => {
  it('links to every manifest recording when no clip is bundled', () => {
    expect(buildRecordingRows(species, [], sources)).toEqual([
      { kind: 'link', key: 'parus-major-song', ...songSource },
      { kind: 'link', key: 'parus-major-call', ...callSource },
    ]);
  });

  it('replaces a link with the clip and its own credit', () => {
    const clip = createClip('song');

    expect(buildRecordingRows(species, [clip], sources)).toEqual([
      { kind: 'clip', ...clip },
      { kind: 'link', key: 'parus-major-call', ...callSource },
    ]);
  });

  it('includes a clip that the manifest lacks', () => {
    const rows = buildRecordingRows({ ...species, soundKeys: [] }, [createClip('unspecified')], sources);

    expect(rows).toMatchObject([{ kind: 'clip', type: 'unspecified' }]);
  });

  it('orders clips by type, before links', () => {
    const rows = buildRecordingRows(species, [createClip('unspecified'), createClip('call')], sources);

    expect(rows.map(({ kind, type }) => `${kind} ${type}`)).toEqual(['clip call', 'clip unspecified', 'link song']);
  });

  it('ignores the clips of other species', () => {
    expect(buildRecordingRows({ ...species, soundKeys: [] }, [createClip('song', 'pica-pica')], sources)).toEqual([]);
  });
});
