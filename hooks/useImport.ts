import { useMemo, useState } from 'react';

import { createInputs } from '@/lib/import/createInputs';
import { ImportError, type ImportErrorCode, type ImportErrorParameters } from '@/lib/import/ImportError';
import { MAX_FILE_BYTES } from '@/lib/import/limits';
import { parseObservationFile } from '@/lib/import/parseObservationFile';
import { type ImportPlan, planImport, type SpeciesAnswers } from '@/lib/import/planImport';
import type { DateOrder, ParsedObservationFile } from '@/lib/import/types';
import { getAllSites, getAllTowns } from '@/services/catalog';
import type { PickedFile } from '@/services/device/files';
import { createImportHistoryStore, type ImportRecord } from '@/stores/importHistoryStore';

import { useAdapters, useAppStore } from './useContainer';
import { useObservations } from './useRecords';
import { useSingleFlight } from './useSingleFlight';
import { useRunWrite } from './useToast';
import { useToday } from './useToday';

export interface ImportFailure extends ImportErrorParameters {
  code: Exclude<ImportErrorCode, 'ambiguousDateOrder'> | 'unreadableFile';
}

export type ImportStep =
  | { name: 'start'; failure?: ImportFailure }
  | { name: 'reading' | 'saving'; fileName: string; fraction: number }
  | { name: 'dateOrder'; file: PickedFile; example: ImportErrorParameters }
  | { name: 'preview'; fileName: string; parsedFile: ParsedObservationFile }
  | { name: 'result'; record: ImportRecord; newSpeciesIds: string[] };

/** Lets React render between two stretches of synchronous work. */
function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The steps from choosing a file to saving its observations. */
export function useImport() {
  const { files } = useAdapters();
  const today = useToday();
  const observations = useObservations();
  const runWrite = useRunWrite();
  const saveImport = useAppStore(createImportHistoryStore, (state) => state.saveImport);
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [answers, setAnswers] = useState<SpeciesAnswers>({});

  const plan = useMemo<ImportPlan | null>(
    () => (step.name === 'preview' ? planImport(step.parsedFile, observations, answers) : null),
    [answers, observations, step],
  );

  async function readFile(file: PickedFile, dateOrder?: DateOrder) {
    const showProgress = (fraction: number) => {
      setStep({ name: 'reading', fileName: file.name, fraction });
      return yieldToRenderer();
    };
    try {
      if (file.byteCount > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
      await showProgress(0);
      const parsedFile = await parseObservationFile(await file.readBytes(), file.name, {
        today,
        dateOrder,
        onProgress: showProgress,
      });
      setAnswers({});
      setStep({ name: 'preview', fileName: file.name, parsedFile });
    } catch (error) {
      if (!(error instanceof ImportError)) setStep({ name: 'start', failure: { code: 'unreadableFile' } });
      else if (error.code === 'ambiguousDateOrder') setStep({ name: 'dateOrder', file, example: error.parameters });
      else setStep({ name: 'start', failure: { code: error.code, ...error.parameters } });
    }
  }

  const [chooseFile] = useSingleFlight(() =>
    files.pickFile().then(
      (file) => file && readFile(file),
      () => setStep({ name: 'start', failure: { code: 'unreadableFile' } }),
    ),
  );

  const [confirmImport] = useSingleFlight(async () => {
    if (step.name !== 'preview' || !plan) return;
    const { fileName, parsedFile } = step;
    const showProgress = (writtenCount: number) =>
      setStep({ name: 'saving', fileName, fraction: writtenCount / plan.observations.length });
    showProgress(0);
    await yieldToRenderer();
    const isSaved = await runWrite(async () => {
      const inputs = createInputs(plan.observations, parsedFile.source, { sites: getAllSites(), towns: getAllTowns() });
      const record = await saveImport(fileName, inputs, showProgress);
      setStep({ name: 'result', record, newSpeciesIds: plan.newSpeciesIds });
    });
    if (!isSaved) setStep(step);
  });

  return {
    step,
    plan,
    answers,
    chooseFile,
    readFile,
    confirmImport,
    answerQuestion: (key: string, speciesId: string | null) =>
      setAnswers((current) => ({ ...current, [key]: speciesId })),
    restartImport: () => setStep({ name: 'start' }),
  };
}
