import { useRouter } from 'expo-router';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { RadioRow } from '@/components/common/RadioRow';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useArtportalenBatches, useExport } from '@/hooks/useExport';
import { useLifeList, useObservations } from '@/hooks/useRecords';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/export/scope';

import { ExportPartsCard } from './ExportPartsCard';
import { ExportScopeCard } from './ExportScopeCard';
import { Figures } from './Figures';

const FORMATS = [
  ['csv', FileSpreadsheet],
  ['artportalen', Leaf],
] as const;

type ExportFormat = (typeof FORMATS)[number][0];

function FormatCard({ value, onChange }: { value: ExportFormat; onChange(format: ExportFormat): void }) {
  const { t } = useTranslation();
  return (
    <Card isFlush role="radiogroup" aria-label={t('transfer.export.format')}>
      {FORMATS.map(([format, icon]) => (
        <RadioRow
          key={format}
          isChecked={format === value}
          title={t(`transfer.export.${format}.title`)}
          subtitle={t(`transfer.export.${format}.hint`)}
          leading={<IconTile icon={icon} />}
          onPress={() => onChange(format)}
        />
      ))}
    </Card>
  );
}

function CsvSummaryCard() {
  const { t } = useTranslation();
  const observationCount = useObservations().length;
  const speciesCount = useLifeList().size;
  return (
    <Card>
      <Figures
        figures={[
          { value: observationCount, label: t('transfer.export.observations', { count: observationCount }) },
          { value: speciesCount, label: t('transfer.export.species', { count: speciesCount }) },
        ]}
      />
      <Notice icon={Info} message={t('transfer.export.csv.contents')} />
    </Card>
  );
}

function ExportForm() {
  const { t } = useTranslation();
  const today = useToday();
  const observationCount = useObservations().length;
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [range, setRange] = useState<DateRange>({ startDate: `${today.slice(0, 7)}-01`, endDate: today });
  const [listId, setListId] = useState<string>();
  const { batches, omittedCount } = useArtportalenBatches(range, listId);
  const { shareAllObservations, shareArtportalenBatch } = useExport();

  const [firstBatch = []] = batches;
  const isCsv = format === 'csv';
  const count = isCsv ? observationCount : firstBatch.length;
  const [shareFile, isSharing] = useSingleFlight(() =>
    isCsv ? shareAllObservations() : shareArtportalenBatch(firstBatch, 1),
  );
  const footer = (isCsv || batches.length <= 1) && (
    <Button
      label={t('transfer.export.share', { count })}
      icon={Share}
      disabled={count === 0}
      isBusy={isSharing}
      onPress={shareFile}
    />
  );

  return (
    <Screen title={t('transfer.export.title')} footer={footer}>
      <FormatCard value={format} onChange={setFormat} />
      {isCsv ? (
        <CsvSummaryCard />
      ) : (
        <>
          <ExportScopeCard range={range} listId={listId} onChangeRange={setRange} onChangeList={setListId} />
          {batches.length === 0 && <Banner icon={Info} message={t('transfer.export.noMatch')} />}
          {omittedCount > 0 && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={t('transfer.export.omitted', { count: omittedCount })}
            />
          )}
          {batches.length > 1 && <ExportPartsCard batches={batches} />}
          <Card title={t('transfer.export.stepsTitle')}>
            <Text variant="secondary">{t('transfer.export.steps')}</Text>
            <Notice icon={CopyCheck} message={t('transfer.export.importedRows')} />
            <Notice icon={LocateFixed} message={t('transfer.export.accuracy')} />
          </Card>
        </>
      )}
    </Screen>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  if (useObservations().length > 0) return <ExportForm />;
  return (
    <Screen title={t('transfer.export.title')}>
      <EmptyState
        speciesId="sitta-europaea"
        title={t('transfer.export.emptyTitle')}
        message={t('transfer.export.emptyMessage')}
      >
        <Button label={t('transfer.import.title')} icon={FileInput} onPress={() => router.replace('/import')} />
      </EmptyState>
    </Screen>
  );
}
