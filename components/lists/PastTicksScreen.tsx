import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { useFinishingWrite } from '@/hooks/useFinishingWrite';
import { useGetRecords, useLifeList } from '@/hooks/useRecords';
import { useRunWrite, useShowToast } from '@/hooks/useToast';
import { createPastTick } from '@/lib/observations/pastTicks';

import { SpeciesChecklist } from './SpeciesChecklist';

export function PastTicksScreen() {
  const { t } = useTranslation();
  const lifeList = useLifeList();
  const getRecords = useGetRecords();
  const runWrite = useRunWrite();
  const showToast = useShowToast();
  const [runFinalWrite, isFinished] = useFinishingWrite();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;

  async function savePastTicks() {
    const pastTicks = await getRecords().saveObservations(selectedIds.map(createPastTick));
    const undoPastTicks = () => getRecords().deleteObservations(pastTicks.map(({ id }) => id));
    showToast({
      kind: 'tick',
      message: t('lists.pastTicks.added', { count }),
      action: { label: t('common.undo'), onPress: () => void runWrite(undoPastTicks) },
    });
  }

  return (
    <Screen
      isForm
      hasOwnScrolling
      title={t('lists.pastTicks.title')}
      footer={
        <Button
          label={count === 0 ? t('lists.pastTicks.selectFirst') : t('lists.pastTicks.add', { count })}
          disabled={count === 0}
          onPress={() => runFinalWrite(() => runWrite(savePastTicks))}
        />
      }
    >
      <SpeciesChecklist
        introduction={t('lists.pastTicks.introduction')}
        selectedIds={selectedIds}
        tickedIds={lifeList}
        onChange={setSelectedIds}
      />
      <DiscardGuard hasChanges={count > 0} isFinished={isFinished} />
    </Screen>
  );
}
