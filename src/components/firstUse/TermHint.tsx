import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../common';
import { useHint } from './useHint';

type TermHintProps = { term: 'usdt' | 'profitAndLoss'; style?: StyleProp<ViewStyle> };

/** Explains `term` to a new user until they dismiss it on any screen. */
export function TermHint({ term, style }: TermHintProps) {
  const { t } = useTranslation();
  const { isPending, dismissHint } = useHint(term);
  if (!isPending) return null;
  return (
    <Banner
      icon={Lightbulb}
      message={t(`firstUse.term.${term}`)}
      action={{ label: t('firstUse.term.dismiss'), onPress: dismissHint }}
      style={style}
      testID={`hint-${term}`}
    />
  );
}
