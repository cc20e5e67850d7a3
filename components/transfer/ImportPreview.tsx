import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileInput from 'lucide-react-native/icons/file-input';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useContainer';
import type { ImportPlan, SpeciesAnswers } from '@/lib/import/planImport';
import type { ParsedObservationFile } from '@/lib/import/types';
import { SPACING } from '@/theme';

import { Figures } from './Figures';
import { NewSpeciesCard } from './NewSpeciesCard';
import { SkippedRowsCard } from './SkippedRowsCard';
import { SpeciesQuestionCard } from './SpeciesQuestionCard';

const IGNORED_KINDS = ['ignoredColumns', 'ignoredSheets'] as const;

interface ImportPreviewProps {
  fileName: string;
  parsedFile: ParsedObservationFile;
  plan: ImportPlan;
  answers: SpeciesAnswers;
  onAnswer(key: string, speciesId: string | null): void;
  onConfirm(): void;
  onChooseFile(): void;
}

function SummaryCard({ fileName, parsedFile, plan }: Pick<ImportPreviewProps, 'fileName' | 'parsedFile' | 'plan'>) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const [observationCount, speciesCount] = [plan.observations.length, plan.newSpeciesIds.length];
  const observationsLabel = t('transfer.preview.observations', { count: observationCount });
  useEffect(
    () => system.announceMessage(`${observationCount} ${observationsLabel}`),
    [observationCount, observationsLabel, system],
  );
  return (
    <Card title={fileName}>
      <Text variant="secondary" style={styles.source}>
        {t(`transfer.sources.${parsedFile.source}`)}
      </Text>
      <Figures
        figures={[
          { value: observationCount, label: observationsLabel },
          { value: speciesCount, label: t('transfer.preview.newSpecies', { count: speciesCount }) },
        ]}
      />
      {plan.duplicateCount > 0 && (
        <Notice icon={CopyCheck} message={t('transfer.preview.duplicates', { count: plan.duplicateCount })} />
      )}
      {plan.redundantTickCount > 0 && (
        <Notice icon={ListChecks} message={t('transfer.preview.redundantTicks', { count: plan.redundantTickCount })} />
      )}
      {plan.pastTickCount > 0 && (
        <Notice icon={History} message={t('transfer.preview.pastTicks', { count: plan.pastTickCount })} />
      )}
      <Notice icon={Lock} message={t('transfer.preview.private')} />
    </Card>
  );
}

export function ImportPreview({
  fileName,
  parsedFile,
  plan,
  answers,
  onAnswer,
  onConfirm,
  onChooseFile,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const unansweredCount = plan.questions.filter(({ key }) => answers[key] === undefined).length;
  const hasNothingToAdd = plan.observations.length === 0 && unansweredCount === 0;

  const footer = (
    <>
      {unansweredCount > 0 && (
        <Text variant="secondary" isCentered>
          {t('transfer.preview.unanswered', { count: unansweredCount })}
        </Text>
      )}
      {hasNothingToAdd ? (
        <Button label={t('transfer.import.chooseOtherFile')} icon={FileInput} onPress={onChooseFile} />
      ) : (
        <Button
          label={t('transfer.preview.confirm', { count: plan.observations.length })}
          disabled={unansweredCount > 0}
          onPress={onConfirm}
        />
      )}
    </>
  );

  return (
    <Screen title={t('transfer.import.title')} footer={footer}>
      {hasNothingToAdd && <Banner icon={Info} message={t('transfer.preview.nothingToAdd')} />}
      <SummaryCard fileName={fileName} parsedFile={parsedFile} plan={plan} />
      {plan.questions.map((question) => (
        <SpeciesQuestionCard
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={(speciesId) => onAnswer(question.key, speciesId)}
        />
      ))}
      {IGNORED_KINDS.map(
        (kind) =>
          parsedFile[kind].length > 0 && (
            <Banner
              key={kind}
              tone="warning"
              icon={TriangleAlert}
              message={t(`transfer.preview.${kind}`, { names: parsedFile[kind].join(', ') })}
            />
          ),
      )}
      <SkippedRowsCard rows={plan.skippedRows} />
      <NewSpeciesCard speciesIds={plan.newSpeciesIds} />
      {!hasNothingToAdd && (
        <Button label={t('transfer.import.chooseOtherFile')} variant="plain" onPress={onChooseFile} />
      )}
      <DiscardGuard hasChanges={!hasNothingToAdd} isFinished={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: { marginTop: -SPACING.gap },
});
