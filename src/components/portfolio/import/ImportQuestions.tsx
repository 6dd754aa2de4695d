import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportAnswers, ImportPreview } from '../../../api/generated';
import { chooseCoin } from '../../../domain/portfolio/importAnswers';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, sizes, spacing, useColors, withOpacity } from '../../../theme';
import { AppText, Card, ListRow } from '../../common';
import { CoinIcon } from '../../markets/CoinIcon';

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

type QuestionCardProps = { question: string; explanation?: string; choices: Choice[] };

function QuestionCard({ question, explanation, choices }: QuestionCardProps) {
  const styles = useStyles();
  const isAnswered = choices.some(({ isSelected }) => isSelected);
  return (
    <Card variant="list" style={!isAnswered && styles.openCard} testID="import-question">
      <View style={styles.question}>
        <AppText weight="semibold" color={isAnswered ? 'textSecondary' : 'accent'} role="heading">
          {question}
        </AppText>
        {explanation !== undefined && (
          <AppText variant="bodySmall" color="textSecondary">
            {explanation}
          </AppText>
        )}
      </View>
      {choices.map(({ key, ...rowProps }, index) => (
        <ChoiceRow key={key} {...rowProps} hasDivider={index < choices.length - 1} />
      ))}
    </Card>
  );
}

type ImportQuestionsProps = {
  preview: ImportPreview;
  answers: ImportAnswers;
  onChangeAnswers: (answers: ImportAnswers) => void;
  onSearchCoin: (coinKey: string) => void;
};

export function ImportQuestions({ preview, answers, onChangeAnswers, onSearchCoin }: ImportQuestionsProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { formatReading } = useDecimalInput();
  const { dateQuestion, numberQuestion, coinQuestions } = preview;
  const coinChoices = answers.coinChoices ?? [];

  const createCoinChoice = (symbol: string, coinId: string | null) => ({
    key: coinId ?? '',
    isSelected: coinChoices.some((choice) => choice.symbol === symbol && choice.coinId === coinId),
    onPress: () => onChangeAnswers(chooseCoin(answers, symbol, coinId)),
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
            onPress: () => onChangeAnswers({ ...answers, dateOrder: notation }),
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
            onPress: () => onChangeAnswers({ ...answers, decimalSeparator: notation }),
          }))}
        />
      )}
      {coinQuestions.map(({ symbol, reason, options }) => (
        <QuestionCard
          key={symbol}
          question={t('portfolio.import.coinQuestion', { symbol })}
          explanation={t(`portfolio.import.coinReasons.${reason}`)}
          choices={[
            ...options.map(({ coinId, name, rank }) => ({
              ...createCoinChoice(symbol, coinId),
              title: name,
              subtitle: rank === null ? undefined : t('portfolio.import.rank', { rank: formatNumber(rank) }),
              leading: <CoinIcon coinId={coinId} />,
            })),
            {
              key: 'search',
              title: t('portfolio.import.anotherCoin'),
              isSelected: false,
              onPress: () => onSearchCoin(symbol),
            },
            { ...createCoinChoice(symbol, null), title: t('portfolio.import.noneOfThese') },
          ]}
        />
      ))}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  openCard: { borderColor: withOpacity(colors.accent, 0.32) },
  question: { gap: spacing.xs, paddingTop: spacing.lg },
}));
