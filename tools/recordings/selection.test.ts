import { describe, expect, it } from 'vitest';

import { selectRecordings, type Candidate } from './selection';

/** Returns the selected `sourceId` by type, where a candidate's id is its index. */
function selectIds(...overridesList: Partial<Candidate>[]): Record<string, string> {
  const candidates = overridesList.map((overrides, index): Candidate => ({
    scientific_name: 'Parus major',
    source: 'xeno-canto',
    id_or_title: String(index),
    type: 'song',
    quality: 'A',
    length_seconds: '30',
    recordist: 'Test Recordist',
    licence: 'CC BY-NC-SA 4.0',
    country: 'Spain',
    ...overrides,
  }));
  const entries = selectRecordings(candidates, [{ id: 'parus-major', scientificName: 'Parus major' }]);
  return Object.fromEntries(entries.map(({ type, sourceId }) => [type, sourceId]));
}

describe('selectRecordings', () => {
  it('selects a song and a call', () => {
    expect(selectIds({ type: 'flight call' }, { type: 'male, song' })).toEqual({ song: '1', call: '0' });
  });

  it('uses a mixed recording once', () => {
    expect(selectIds({ type: 'call, song' })).toEqual({ song: '0' });
  });

  it('prefers a recording of one type to a better mixed one', () => {
    expect(selectIds({ type: 'call, song' }, { quality: 'C' })).toEqual({ song: '1', call: '0' });
  });

  it('prefers a Nordic recording', () => {
    expect(selectIds({}, { country: 'Sweden' })).toEqual({ song: '1' });
  });

  it('excludes ND licences and begging calls', () => {
    expect(selectIds({ licence: 'CC BY-NC-ND 4.0' }, { type: 'begging call, call' })).toEqual({});
  });

  it('uses an unclassified recording only when there is no other', () => {
    expect([selectIds({ type: '' }), selectIds({ type: '' }, {})]).toEqual([{ unspecified: '0' }, { song: '1' }]);
  });
});
