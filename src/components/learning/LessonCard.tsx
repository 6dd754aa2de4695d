import { StyleSheet, View } from 'react-native';
import type { LessonId } from '../../api/generated';
import type { CardKey, Lesson } from '../../domain/learning/lesson';
import { LESSONS } from '../../domain/learning/lessons';
import { spacing } from '../../theme';
import { AppText, Card, ValueRow } from '../common';
import { LessonNote } from './LessonNote';
import { LessonText } from './LessonText';
import { PictureCard } from './pictures/PictureCard';
import { useLessonText } from './useLessonText';

type LessonCardProps = { lessonId: LessonId; cardKey: CardKey };

export function LessonCard({ lessonId, cardKey }: LessonCardProps) {
  const lesson = LESSONS[lessonId];
  const { translateText } = useLessonText(lesson.figures);
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="bodySmall" weight="semibold" color="accent">
          {translateText(`lesson.${lessonId}.title`)}
        </AppText>
        <AppText variant="title" role="heading">
          {translateText(`lesson.${lessonId}.${cardKey}.title`)}
        </AppText>
        <LessonText
          textKey={`lesson.${lessonId}.${cardKey}.body`}
          figures={lesson.figures}
          variant="heading"
        />
      </View>
      {cardKey === 'picture' && <PictureCard lessonId={lessonId} />}
      {cardKey === 'example' && <ExampleTable lesson={lesson} />}
      {(cardKey === 'concept' || cardKey === 'takeaway') && (
        <LessonNote lessonId={lessonId} cardKey={cardKey} />
      )}
    </>
  );
}

function ExampleTable({ lesson: { figures, exampleRows } }: { lesson: Lesson }) {
  const { translateText, formatFigure } = useLessonText(figures);
  return (
    <Card variant="list">
      {exampleRows.map(({ labelKey, figure, color }, index) => (
        <ValueRow
          key={labelKey}
          label={translateText(labelKey)}
          value={formatFigure(figure)}
          color={color}
          hasDivider={index < exampleRows.length - 1}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
