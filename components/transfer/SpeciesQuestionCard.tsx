import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { Row } from '@/components/common/Row';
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
  const getRadioProps = (value: string | null) =>
    ({
      role: 'radio',
      'aria-checked': answer === value,
      trailing: <CheckMark isChecked={answer === value} size={24} />,
      onPress: () => onAnswer(value),
    }) as const;
  return (
    <Card isFlush title={title}>
      <Text variant="secondary" style={styles.message}>
        {t('transfer.question.message', { count: question.rowCount })}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {question.speciesIds.map((speciesId) => (
          <SpeciesRow key={speciesId} speciesId={speciesId} isCard={false} {...getRadioProps(speciesId)} />
        ))}
        <Row
          title={t('transfer.question.skip')}
          titleVariant="bodyStrong"
          subtitle={t('transfer.question.skipHint')}
          {...getRadioProps(null)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.padding, paddingBottom: 4 },
});
