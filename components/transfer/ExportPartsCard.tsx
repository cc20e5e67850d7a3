import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { useExport } from '@/hooks/useExport';
import { useFormatters } from '@/hooks/useFormatters';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { ReportableObservation } from '@/lib/export/artportalenCsv';
import { joinDetails } from '@/lib/formatting';

interface PartRowProps {
  batch: readonly ReportableObservation[];
  partNumber: number;
  partCount: number;
}

function PartRow({ batch, partNumber, partCount }: PartRowProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { shareArtportalenBatch } = useExport();
  const [sharePart] = useSingleFlight(() => shareArtportalenBatch(batch, partNumber));
  const [first, last] = [batch[0], batch.at(-1)];
  const count = t('common.observationCount', { count: batch.length });
  return (
    <Row
      title={t('transfer.export.part', { partNumber, partCount })}
      titleVariant="bodyStrong"
      subtitle={joinDetails(count, first && last && formatDateRange(first.observedOn, last.observedOn))}
      trailing={<Icon source={Share} color="primary" />}
      onPress={sharePart}
    />
  );
}

/** One row for each file of an export that exceeds Artportalen's row limit. */
export function ExportPartsCard({ batches }: { batches: readonly (readonly ReportableObservation[])[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon={Info} message={t('transfer.export.partsHint')} />
      <Card isFlush>
        {batches.map((batch, index) => (
          <PartRow key={index} batch={batch} partNumber={index + 1} partCount={batches.length} />
        ))}
      </Card>
    </>
  );
}
