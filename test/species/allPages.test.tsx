import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAllSpecies } from '@/services/catalog';

import { renderApp } from '../support/renderApp';

const SECTION_TITLES = {
  en: { identification: 'Identification', range: /^(Range in Sweden|Origin)$/ },
  sv: { identification: 'Kännetecken', range: /^(Utbredning i Sverige|Ursprung)$/ },
};

/** An untranslated key, an unfilled placeholder, a missing value or a sentence with a gap. */
const BROKEN_TEXT = /speciesDetail\.|\{\{|undefined|NaN|null| \.$|^$/;

function listTexts(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text' && !node.children) return [''];
  return (node.children ?? []).flatMap(listTexts);
}

it.each(['en', 'sv'])(
  'renders every species page in %s without an empty or broken section',
  async (language) => {
    await renderApp('/species/parus-major', { settings: { language } });
    const { identification, range } = SECTION_TITLES[language];

    const brokenIds = getAllSpecies().flatMap(({ id, scientificName }) => {
      act(() => router.setParams({ speciesId: id }));
      const texts = [screen.toJSON()].flat().flatMap(listTexts);
      const isComplete =
        texts.includes(scientificName) && texts.includes(identification) && texts.some((text) => range.test(text));
      return isComplete && !texts.some((text) => BROKEN_TEXT.test(text)) ? [] : id;
    });

    expect(brokenIds).toEqual([]);
  },
  600_000,
);
