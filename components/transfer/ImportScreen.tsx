import { useImport } from '@/hooks/useImport';

import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';

export function ImportScreen() {
  const { step, plan, answers, chooseFile, readFile, answerQuestion, confirmImport, restartImport } = useImport();
  switch (step.name) {
    case 'start':
      return <ImportStart failure={step.failure} onChooseFile={chooseFile} />;
    case 'reading':
    case 'saving':
      return <ImportProgress {...step} />;
    case 'dateOrder':
      return (
        <DateOrderQuestion
          example={step.example}
          onAnswer={(order) => readFile(step.file, order)}
          onChooseFile={chooseFile}
        />
      );
    case 'preview':
      return (
        plan && (
          <ImportPreview
            {...step}
            plan={plan}
            answers={answers}
            onAnswer={answerQuestion}
            onConfirm={confirmImport}
            onChooseFile={chooseFile}
          />
        )
      );
    case 'result':
      return <ImportResult {...step} onUndone={restartImport} />;
  }
}
