import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { useDescribeList, useListProgress } from '@/hooks/useTickLists';
import { formatProgress } from '@/lib/lists/tickLists';
import type { CustomList } from '@/lib/lists/types';

import { LIST_ICONS } from './listIcons';

export function CustomListRow({ list }: { list: CustomList }) {
  const router = useRouter();
  const progress = useListProgress(useMemo(() => ({ kind: 'custom', list }), [list]));
  return (
    <Row
      isCard
      title={list.name}
      subtitle={useDescribeList()(list)}
      leading={<IconTile icon={LIST_ICONS[list.type]} />}
      value={formatProgress(progress)}
      onPress={() => router.navigate(`/lists/${list.id}`)}
    />
  );
}
