import { millisecondsInMinute } from 'date-fns/constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LessonId } from '../../api/generated';
import { findNextLessonId, LESSON_GROUPS } from '../../domain/learning/lessonIds';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, getTint, radii, sizes, spacing, useColors } from '../../theme';
import { AppText, Card, SectionHeader, Touchable, useIsNarrowLayout } from '../common';
import { useLessonText } from './useLessonText';

const LESSON_DURATION_MS = 2 * millisecondsInMinute;

const STATUS_ICONS = {
  finished: { Icon: Check, color: 'positiveText' },
  next: { Icon: Play, color: 'textOnFill' },
  unfinished: { Icon: BookOpen, color: 'textTertiary' },
} as const;

type LessonStatus = keyof typeof STATUS_ICONS;

type LessonGroupListProps = { finishedIds: LessonId[]; onSelect: (lessonId: LessonId) => void };

export function LessonGroupList({ finishedIds, onSelect }: LessonGroupListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { translateText } = useLessonText();
  const nextId = findNextLessonId(finishedIds);

  function getStatus(lessonId: LessonId): LessonStatus {
    if (finishedIds.includes(lessonId)) return 'finished';
    return lessonId === nextId ? 'next' : 'unfinished';
  }

  return LESSON_GROUPS.map(({ id, lessonIds }) => (
    <Fragment key={id}>
      <SectionHeader
        title={translateText(`group.${id}`)}
        caption={t('progress.countOfTotal', {
          value: lessonIds.filter((lessonId) => finishedIds.includes(lessonId)).length,
          total: lessonIds.length,
        })}
      />
      <Card variant="list" style={styles.card}>
        {lessonIds.map((lessonId) => (
          <LessonRow
            key={lessonId}
            lessonId={lessonId}
            status={getStatus(lessonId)}
            onPress={() => onSelect(lessonId)}
          />
        ))}
      </Card>
    </Fragment>
  ));
}

type LessonRowProps = { lessonId: LessonId; status: LessonStatus; onPress: () => void };

function LessonRow({ lessonId, status, onPress }: LessonRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useLessonText();
  const { formatDuration } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { Icon, color } = STATUS_ICONS[status];
  const title = t(`lesson.${lessonId}.title`);
  const duration = formatDuration(LESSON_DURATION_MS);
  const statusTexts = status === 'unfinished' ? [] : [t(`status.${status}`)];
  return (
    <Touchable
      accessibilityLabel={[title, duration, ...statusTexts].join(', ')}
      onPress={onPress}
      style={styles.row}
      testID={`lesson-${lessonId}`}
    >
      <View style={[styles.icon, styles[status]]}>
        <Icon color={colors[color]} size={sizes.iconSmall} />
      </View>
      <View style={[styles.texts, !isNarrow && styles.textRow]}>
        <AppText
          weight="medium"
          color={status === 'finished' ? 'textSecondary' : 'textPrimary'}
          style={!isNarrow && styles.title}
        >
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {duration}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  finished: { backgroundColor: getTint(colors.positive) },
  next: { backgroundColor: colors.accent },
  unfinished: { backgroundColor: colors.surfaceRaised },
  texts: { flex: 1 },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
