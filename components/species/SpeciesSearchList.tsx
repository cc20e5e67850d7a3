import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { useScrollResetRef } from '@/hooks/useScrollResetRef';
import { useSpeciesSearch } from '@/hooks/useSpecies';
import type { Species } from '@/lib/catalog/types';
import { SPACING } from '@/theme';

interface SpeciesSearchListProps {
  /** What the list shows before anything is typed. */
  defaultSpecies: readonly Species[];
  likelihoods: ReadonlyMap<string, number>;
  /** Scrolls with the default species, and is hidden during a search. */
  header?: ReactElement;
  autoFocus?: boolean;
  renderSpecies(species: Species): ReactElement;
}

/** A search field above a list of species. It fills its parent. */
export function SpeciesSearchList({
  defaultSpecies,
  likelihoods,
  header,
  autoFocus,
  renderSpecies,
}: SpeciesSearchListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchResults = useSpeciesSearch(query, likelihoods);
  const listRef = useScrollResetRef<Species>(query);
  return (
    <>
      <SearchField
        label={t('species.searchLabel')}
        value={query}
        onChangeText={setQuery}
        autoFocus={autoFocus}
        style={styles.search}
      />
      <CardList
        ref={listRef}
        data={searchResults ?? defaultSpecies}
        keyExtractor={(species) => species.id}
        renderItem={({ item }) => renderSpecies(item)}
        ListHeaderComponent={searchResults === null ? header : null}
        ListEmptyComponent={
          searchResults && <EmptyState speciesId="certhia-familiaris" message={t('species.noMatch')} isCompact />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
});
