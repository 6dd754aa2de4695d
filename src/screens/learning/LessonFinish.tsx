import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LessonId } from '../../api/generated';
import { useAuthEntry } from '../../components/auth/useAuthEntry';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  ScreenScroll,
  StackHeader,
  StickyFooter,
  ValueRow,
} from '../../components/common';
import { useLessonText } from '../../components/learning/useLessonText';
import { EmblemShowcase } from '../../components/progress/EmblemShowcase';
import { findNextLessonId, LESSON_IDS } from '../../domain/learning/lessonIds';
import { useSaveLessonCompletionMutation } from '../../store/api/lessonsApi';
import { useCurrentUser, useIsOnline } from '../../store/hooks';
import { useFinishedLessons } from '../../store/learning/useFinishedLessons';
import { createStyles, radii, spacing, useColors } from '../../theme';

const EMBLEM_SIZE = 80;

type LessonFinishProps = {
  lessonId: LessonId;
  completionId: string;
  onOpenLesson: (lessonId: LessonId) => void;
};

export function LessonFinish({ lessonId, completionId, onOpenLesson }: LessonFinishProps) {
  const colors = useColors();
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { t: tLessons } = useLessonText();
  const { finishedIds } = useFinishedLessons();
  const nextId = findNextLessonId(finishedIds, lessonId);
  const countLabel = tLessons('finish.count');
  return (
    <>
      <StackHeader isModal />
      <ScreenScroll contentContainerStyle={styles.content}>
        <EmblemShowcase isCelebrated>
          <View style={styles.emblem}>
            <Check color={colors.textOnFill} size={EMBLEM_SIZE / 2} strokeWidth={2.5} />
          </View>
        </EmblemShowcase>
        <View style={styles.texts}>
          <AppText variant="title" role="heading" align="center">
            {tLessons('finish.title')}
          </AppText>
          <AppText variant="heading" weight="regular" color="textSecondary" align="center">
            {tLessons(`lesson.${lessonId}.takeaway.note`)}
          </AppText>
        </View>
        <Card style={styles.summary}>
          <ValueRow
            label={countLabel}
            value={t('progress.countOfTotal', { value: finishedIds.length, total: LESSON_IDS.length })}
          />
          <ProgressBar fraction={finishedIds.length / LESSON_IDS.length} accessibilityLabel={countLabel} />
          <CompletionStatus completionId={completionId} />
        </Card>
        <View accessible style={styles.next}>
          {nextId && (
            <AppText variant="bodySmall" weight="semibold" color="accent" align="center">
              {tLessons('status.next')}
            </AppText>
          )}
          <AppText weight="medium" align="center">
            {nextId ? tLessons(`lesson.${nextId}.title`) : tLessons('finish.allFinished')}
          </AppText>
        </View>
      </ScreenScroll>
      <StickyFooter style={styles.footer}>
        <Button
          label={t('common.done')}
          variant={nextId ? 'secondary' : 'primary'}
          onPress={() => navigation.goBack()}
          style={!nextId && styles.mainButton}
        />
        {nextId && (
          <Button
            label={tLessons('finish.next')}
            onPress={() => onOpenLesson(nextId)}
            style={styles.mainButton}
          />
        )}
      </StickyFooter>
    </>
  );
}

/** The XP that the completion earned, or why it is only on this phone. `useResultUpload` sends it. */
function CompletionStatus({ completionId }: { completionId: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { t: tLessons } = useLessonText();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const authEntry = useAuthEntry();
  const requireAccount = useRequireAccount();
  const [, { data: completion, isError }] = useSaveLessonCompletionMutation({ fixedCacheKey: completionId });

  if (completion) {
    return completion.xpLines.map(
      ({ taskType, xp }) =>
        taskType && (
          <ValueRow
            key={taskType}
            label={t(`progress.taskName.${taskType}`)}
            value={t('progress.xpGain', { xp })}
            color="accent"
          />
        ),
    );
  }
  if (user && isOnline && !isError) return null;
  return (
    <View style={styles.note}>
      <AppText variant="bodySmall" color="textSecondary">
        {user ? tLessons('finish.unsentNote') : tLessons('finish.guestNote')}
      </AppText>
      {!user && <Button label={authEntry.label} variant="secondary" onPress={() => requireAccount()} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { gap: spacing.sm, marginBottom: spacing.md },
  summary: { gap: spacing.xs, paddingTop: spacing.xs },
  note: { gap: spacing.md, marginTop: spacing.md },
  next: { gap: spacing.xs, marginTop: spacing.md },
  footer: { flexDirection: 'row' },
  mainButton: { flex: 1 },
}));
