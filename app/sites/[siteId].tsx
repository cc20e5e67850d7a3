import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { SiteDetailScreen } from '@/components/sites/SiteDetailScreen';
import { findSite } from '@/services/catalog';

export default function SiteRoute() {
  const site = findSite(useLocalSearchParams<{ siteId: string }>().siteId);
  return site ? <SiteDetailScreen key={site.id} site={site} /> : <NotFoundScreen />;
}
