import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { RadioRow } from '@/components/common/RadioRow';
import { Text } from '@/components/common/Text';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import type { SpeciesQuestion } from '@/lib/import/planImport';
import { SPACING } from '@/theme';

interface SpeciesQuestionCardProps {
  question: SpeciesQuestion;
  /** Null skips the rows, and undefined is unanswered. */
  answer: string | null | undefined;
  onAnswer(speciesId: string | null): void;
}

export function SpeciesQuestionCard({ question, answer, onAnswer }: SpeciesQuestionCardProps) {
  const { t } = useTranslation();
  const title = t('transfer.question.title', { name: question.name });
  return (
    <Card isFlush title={title}>
      <Text variant="secondary" style={styles.message}>
        {t('transfer.question.message', { count: question.rowCount })}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {question.speciesIds.map((speciesId) => (
          <SpeciesRow
            key={speciesId}
            speciesId={speciesId}
            isCard={false}
            role="radio"
            aria-checked={answer === speciesId}
            trailing={<CheckMark isChecked={answer === speciesId} size={24} />}
            onPress={() => onAnswer(speciesId)}
          />
        ))}
        <RadioRow
          title={t('transfer.question.skip')}
          subtitle={t('transfer.question.skipHint')}
          isChecked={answer === null}
          onPress={() => onAnswer(null)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.padding, paddingBottom: 4 },
});
