import type { RarityClass, Species } from '@/lib/catalog/types';

const RARE_VISITOR_REPORT_LIMIT = 2_500;
const UNUSUAL_REPORT_LIMIT = 5_000;
const SCARCE_REPORT_LIMIT = 50_000;

export function getRarityClass({
  category,
  status,
  reportCount,
}: Pick<Species, 'category' | 'status' | 'reportCount'>): RarityClass {
  // Escapes are `scarce` so that they never raise an alert.
  if (category === 'E') return 'scarce';
  if (status === 'rarity') return 'rare';
  if (status === 'scarce_visitor') return reportCount < RARE_VISITOR_REPORT_LIMIT ? 'rare' : 'unusual';
  if (reportCount < UNUSUAL_REPORT_LIMIT) return 'unusual';
  return reportCount < SCARCE_REPORT_LIMIT ? 'scarce' : 'common';
}
