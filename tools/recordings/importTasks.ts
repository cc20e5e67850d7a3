import { getErrorMessage } from './errors';

export interface ImportTask {
  /** Identifies the recording in progress lines and in the list of skipped recordings. */
  label: string;
  run: () => Promise<'imported' | 'unchanged'>;
}

export interface ImportReport {
  importedCount: number;
  unchangedCount: number;
  skipped: { label: string; reason: string }[];
}

/** Runs `tasks` in order and logs one line for each, then a summary. A task that throws is skipped. */
export async function runImportTasks(tasks: readonly ImportTask[], log: (line: string) => void): Promise<ImportReport> {
  const report: ImportReport = { importedCount: 0, unchangedCount: 0, skipped: [] };
  for (const [index, { label, run }] of tasks.entries()) {
    const prefix = `[${index + 1}/${tasks.length}] ${label}`;
    try {
      const outcome = await run();
      report[outcome === 'imported' ? 'importedCount' : 'unchangedCount'] += 1;
      log(`${prefix}: ${outcome}`);
    } catch (error) {
      const reason = getErrorMessage(error);
      report.skipped.push({ label, reason });
      log(`${prefix}: skipped, ${reason}`);
    }
  }
  log(`Imported ${report.importedCount}, unchanged ${report.unchangedCount}, skipped ${report.skipped.length}.`);
  for (const { label, reason } of report.skipped) log(`  Skipped ${label}: ${reason}`);
  return report;
}
