import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LessonId } from '../../../api/generated';
import type { Figures } from '../../../domain/learning/figures';
import { listDrawingFigures } from '../../../domain/learning/listDrawingFigures';
import type { Drawing } from '../../../domain/learning/lesson';
import { LESSONS } from '../../../domain/learning/lessons';
import { useServices } from '../../../services/useServices';
import { sizes, spacing, useColors } from '../../../theme';
import { AppText, Card } from '../../common';
import { LessonText } from '../LessonText';
import { useLessonText } from '../useLessonText';
import { BarPicture } from './BarPicture';
import { CandlePicture } from './CandlePicture';
import { GridPicture } from './GridPicture';
import { LinePicture } from './LinePicture';

/** A lesson's drawing, the slider that changes it, and the calculation in words. */
export function PictureCard({ lessonId }: { lessonId: LessonId }) {
  const colors = useColors();
  const { haptics } = useServices();
  const { picture, figures: lessonFigures } = LESSONS[lessonId];
  const { min, max, step, initialValue, format } = picture.slider;
  const [sliderValue, setSliderValue] = useState(initialValue);
  const { drawing, figures: pictureFigures } = picture.calculate(sliderValue);
  const figures = { ...lessonFigures, ...pictureFigures };
  const { translateText, formatFigure } = useLessonText(figures);
  const sliderLabel = translateText(`lesson.${lessonId}.picture.slider`);
  const sliderText = formatFigure({ value: sliderValue, format });
  const summary = listDrawingFigures(drawing)
    .map(({ labelKey, figure }) => `${translateText(labelKey)}, ${formatFigure(figure)}`)
    .join('. ');

  function changeValue(value: number) {
    if (value === sliderValue) return;
    haptics.trigger('selection');
    setSliderValue(value);
  }

  return (
    <Card>
      <View accessible role="img" accessibilityLabel={summary} testID="lesson-picture">
        <DrawingView drawing={drawing} figures={figures} />
      </View>
      <View>
        <View aria-hidden style={styles.sliderTexts}>
          <AppText variant="bodySmall" color="textTertiary" style={styles.sliderLabel}>
            {sliderLabel}
          </AppText>
          <AppText weight="semibold" color="accent" isNumeric>
            {sliderText}
          </AppText>
        </View>
        <Slider
          accessibilityLabel={`${sliderLabel}, ${sliderText}`}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={initialValue}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          tapToSeek
          style={styles.slider}
          testID="lesson-slider"
        />
        <LessonText
          textKey={`lesson.${lessonId}.picture.caption`}
          figures={figures}
          align="center"
          aria-live="polite"
          testID="lesson-caption"
        />
      </View>
    </Card>
  );
}

function DrawingView({ drawing, figures }: { drawing: Drawing; figures: Figures }) {
  switch (drawing.kind) {
    case 'bars':
      return <BarPicture drawing={drawing} figures={figures} />;
    case 'lines':
      return <LinePicture drawing={drawing} figures={figures} />;
    case 'candle':
      return <CandlePicture drawing={drawing} />;
    case 'grid':
      return <GridPicture drawing={drawing} figures={figures} />;
  }
}

const styles = StyleSheet.create({
  sliderTexts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.xs },
  sliderLabel: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
