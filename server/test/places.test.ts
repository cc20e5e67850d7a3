import { describe, expect, it } from 'vitest';
import type { PlaceResult } from '../src/places/dto/places.dto.js';
import { useTestApp } from './support/test-app.js';

const app = useTestApp();

async function searchNames(q: string): Promise<string[]> {
  const response = await app.api.get('/places').query({ q }).expect(200);
  return (response.body as PlaceResult[]).map(({ name }) => name);
}

describe('place search', () => {
  it.each([
    ['goteborg', 'Göteborg'],
    ['MALMÖ', 'Malmö'],
    ['Malmo\u0308', 'Malmö'],
    [' ottenby ', 'Ottenby'],
  ])('finds %j', async (query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  it('returns the name, municipality and position', async () => {
    const [place] = (await app.api.get('/places?q=visby')).body as PlaceResult[];

    expect(place).toEqual({
      name: 'Visby',
      municipality: 'Gotland',
      lat: expect.closeTo(57.64, 1),
      lng: expect.closeTo(18.3, 1),
    });
  });

  it('ranks an exact match before a larger town that starts with the query', async () => {
    const names = await searchNames('ange');

    expect(names.slice(0, 2)).toEqual(['Ånge', 'Ängelholm']);
  });

  it('ranks equal matches by population', async () => {
    expect((await searchNames('s'))[0]).toBe('Stockholm');
  });

  it('returns at most 20 places', async () => {
    expect(await searchNames('a')).toHaveLength(20);
  });

  it('treats wildcard characters as text', async () => {
    expect(await searchNames('%.*')).toEqual([]);
  });

  it.each(['', '?q=', '?q=a&q=b', '?q=%00', `?q=${'a'.repeat(101)}`])('refuses the query string %j', async (query) => {
    expect(await app.api.get(`/places${query}`)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });
});
