import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportAnswers } from '../../../api/generated';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, sizes, spacing, useColors, withOpacity } from '../../../theme';
import { AppText, Card, ListRow } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';
import type { ImportDraft } from './useCsvImport';

type Choice = {
  key: string;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

function ChoiceRow({ leading, ...rowProps }: Omit<Choice, 'key'> & { hasDivider: boolean }) {
  const colors = useColors();
  const RadioIcon = rowProps.isSelected ? CircleDot : Circle;
  const radio = (
    <RadioIcon color={rowProps.isSelected ? colors.accentText : colors.textTertiary} size={sizes.icon} />
  );
  return (
    <ListRow
      {...rowProps}
      leading={
        <>
          {radio}
          {leading}
        </>
      }
    />
  );
}

function QuestionCard({ question, choices }: { question: string; choices: Choice[] }) {
  const styles = useStyles();
  const isAnswered = choices.some(({ isSelected }) => isSelected);
  return (
    <Card variant="list" style={!isAnswered && styles.openCard} testID="import-question">
      <AppText
        weight="semibold"
        color={isAnswered ? 'textSecondary' : 'accent'}
        role="heading"
        style={styles.question}
      >
        {question}
      </AppText>
      {choices.map(({ key, ...rowProps }, index) => (
        <ChoiceRow key={key} {...rowProps} hasDivider={index < choices.length - 1} />
      ))}
    </Card>
  );
}

export function ImportQuestions({
  draft: { preview, answers },
  onAnswer,
}: {
  draft: ImportDraft;
  onAnswer: (changes: ImportAnswers) => void;
}) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { formatReading } = useDecimalInput();
  const { dateQuestion, numberQuestion, coinQuestions } = preview;
  const coinChoices = answers.coinChoices ?? [];

  const createCoinChoice = (symbol: string, coinId: string | null) => ({
    key: coinId ?? '',
    isSelected: coinChoices.some((choice) => choice.symbol === symbol && choice.coinId === coinId),
    onPress: () =>
      onAnswer({
        coinChoices: [...coinChoices.filter((choice) => choice.symbol !== symbol), { symbol, coinId }],
      }),
  });

  return (
    <>
      {dateQuestion && (
        <QuestionCard
          question={t('portfolio.import.dateQuestion', { text: dateQuestion.text, line: dateQuestion.line })}
          choices={dateQuestion.options.map(({ notation, value }) => ({
            key: notation,
            title: formatDate(value),
            subtitle: t(`portfolio.import.notations.${notation}`),
            isSelected: notation === answers.dateOrder,
            onPress: () => onAnswer({ dateOrder: notation }),
          }))}
        />
      )}
      {numberQuestion && (
        <QuestionCard
          question={t('portfolio.import.numberQuestion', {
            text: numberQuestion.text,
            line: numberQuestion.line,
          })}
          choices={numberQuestion.options.map(({ notation, value }) => ({
            key: notation,
            title: formatReading(value),
            subtitle: t(`portfolio.import.notations.${notation}`),
            isSelected: notation === answers.decimalSeparator,
            onPress: () => onAnswer({ decimalSeparator: notation }),
          }))}
        />
      )}
      {coinQuestions.map(({ symbol, options }) => (
        <QuestionCard
          key={symbol}
          question={t('portfolio.import.coinQuestion', { symbol })}
          choices={[
            ...options.map(({ coinId, name, rank }) => ({
              ...createCoinChoice(symbol, coinId),
              title: name,
              subtitle: t('portfolio.import.rank', { rank: formatNumber(rank) }),
              leading: <CoinIcon coinId={coinId} />,
            })),
            { ...createCoinChoice(symbol, null), title: t('portfolio.import.noneOfThese') },
          ]}
        />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  openCard: { borderColor: withOpacity(colors.accent, 0.32) },
  question: { paddingTop: spacing.lg },
}));
