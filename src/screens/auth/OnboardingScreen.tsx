import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Glow,
  LogoMark,
  ScreenContainer,
  ScreenScroll,
  SectionHeader,
} from '../../components/common';
import { RegionCurrencyChoice } from '../../components/currency/RegionCurrencyChoice';
import { DisclaimerCard } from '../../components/settings/DisclaimerCard';
import { LanguageGrid } from '../../components/settings/LanguageGrid';
import { INITIAL_CASH_USDT } from '../../domain/initialCash';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import { firstUseStarted } from '../../store/firstUseSlice';
import { useAppDispatch } from '../../store/hooks';
import { languageChanged, onboardingCompleted } from '../../store/preferencesSlice';
import { spacing } from '../../theme';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const language = useAppLanguage();
  const dispatch = useAppDispatch();

  function completeOnboarding() {
    dispatch(firstUseStarted());
    dispatch(onboardingCompleted());
  }

  return (
    <ScreenContainer>
      <ScreenScroll>
        <View style={styles.hero}>
          <Glow centerX="50%" centerY="50%" radius="50%" opacity={0.18} />
          <LogoMark height={76} />
          <AppText variant="display" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.tagline}>
            {t('onboarding.tagline', { amount: formatNumber(INITIAL_CASH_USDT) })}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary" align="center">
            {t('firstUse.term.usdtShort')}
          </AppText>
        </View>
        <SectionHeader title={t('onboarding.chooseLanguage')} />
        <LanguageGrid
          selectedLanguages={[language]}
          onSelect={(selected) => dispatch(languageChanged(selected))}
        />
        <RegionCurrencyChoice />
        {/* The button scrolls with the content, so that it is never visible without the disclaimer. */}
        <View style={styles.consent}>
          <DisclaimerCard />
          <Button label={t('onboarding.accept')} onPress={completeOnboarding} />
        </View>
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  tagline: { maxWidth: 250 },
  consent: { gap: spacing.xl, marginTop: spacing.sm },
});
