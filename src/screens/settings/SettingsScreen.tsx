import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthEntry } from '../../components/auth/useAuthEntry';
import { useRequireAccount } from '../../components/auth/useRequireAccount';
import { CurrencySheet } from '../../components/currency/CurrencySheet';
import { OldRateNote } from '../../components/currency/OldRateNote';
import { useServices } from '../../services/useServices';
import { AppText, ScreenContainer, ScreenScroll, Sheet, StackHeader } from '../../components/common';
import { DisclaimerCard } from '../../components/settings/DisclaimerCard';
import { LanguageGrid } from '../../components/settings/LanguageGrid';
import { GuestProfileCard, ProfileCard } from '../../components/settings/ProfileCard';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { ThemeSheet } from '../../components/settings/ThemeSheet';
import { LANGUAGE_NAMES, type Language } from '../../i18n/languages';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import type { RootScreenProps } from '../../routes/routes';
import { currencyChanged } from '../../store/currency/currencySlices';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../store/hooks';
import { languageChanged } from '../../store/preferencesSlice';
import { SessionActions } from './SessionActions';
import { UnconfirmedEmailBanner } from './UnconfirmedEmailBanner';

const REPLAY_SOURCES =
  'Zielak (mczielinski), Bitcoin Historical Data, Kaggle; github.com/ff137/bitstamp-btcusd-minute-data';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const authEntry = useAuthEntry();
  const requireAccount = useRequireAccount();
  const language = useAppLanguage();
  const theme = useAppSelector((state) => state.appearance.theme);
  const { currency } = useCurrencyConverter();
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | 'theme' | 'disclaimer'>();
  const closeSheet = () => setOpenSheet(undefined);

  function selectLanguage(selectedLanguage: Language) {
    dispatch(languageChanged(selectedLanguage));
    closeSheet();
  }

  const notificationsRow = {
    icon: Bell,
    title: t('settings.notifications'),
    subtitle: t('settings.notificationsValue'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };

  return (
    <ScreenContainer>
      <StackHeader title={t('common.settings')} />
      <ScreenScroll>
        {user ? (
          <ProfileCard user={user} />
        ) : (
          <GuestProfileCard label={authEntry.label} onPress={() => requireAccount()} />
        )}
        {user && !user.isEmailConfirmed && <UnconfirmedEmailBanner />}
        <SettingsSection
          title={t('settings.section.preferences')}
          rows={[
            {
              icon: Languages,
              title: t('settings.language'),
              subtitle: LANGUAGE_NAMES[language],
              onPress: () => setOpenSheet('language'),
            },
            {
              icon: SunMoon,
              title: t('settings.theme.title'),
              subtitle: t(`settings.theme.${theme}`),
              onPress: () => setOpenSheet('theme'),
            },
            {
              icon: Coins,
              title: t('settings.currency'),
              subtitle: `${t(`currency.names.${currency}`)} (${currency})`,
              onPress: () => setOpenSheet('currency'),
            },
            ...(user ? [notificationsRow] : []),
          ]}
        />
        <OldRateNote />
        {user && (
          <SettingsSection
            title={t('settings.section.account')}
            rows={[
              {
                icon: UserRound,
                title: t('auth.displayName'),
                subtitle: user.displayName,
                onPress: () => navigation.navigate('DisplayName'),
              },
              { icon: Mail, title: t('settings.email.change'), onPress: () => navigation.navigate('Email') },
              {
                icon: KeyRound,
                title: user.hasPassword ? t('settings.password.change') : t('settings.password.set'),
                onPress: () => navigation.navigate('Password'),
              },
            ]}
          />
        )}
        <SettingsSection
          title={t('settings.section.about')}
          rows={[
            { icon: ShieldAlert, title: t('disclaimer.title'), onPress: () => setOpenSheet('disclaimer') },
            {
              icon: ScrollText,
              title: t('settings.licenses'),
              onPress: () => navigation.navigate('Licenses'),
            },
            { icon: Landmark, title: t('currency.creditTitle'), subtitle: t('currency.credit') },
            {
              icon: ChartCandlestick,
              title: t('replay.creditTitle'),
              subtitle: t('replay.credit', { sources: REPLAY_SOURCES }),
            },
            { icon: Info, title: t('settings.version'), subtitle: appVersion },
          ]}
        />
        {user && <SessionActions />}
      </ScreenScroll>
      <Sheet isOpen={openSheet === 'language'} onClose={closeSheet} title={t('settings.language')}>
        <LanguageGrid selectedLanguages={[language]} onSelect={selectLanguage} />
      </Sheet>
      <CurrencySheet
        isOpen={openSheet === 'currency'}
        selectedCurrency={currency}
        description={t('currency.description')}
        onSelect={(selectedCurrency) => dispatch(currencyChanged(selectedCurrency))}
        onClose={closeSheet}
      />
      <ThemeSheet isOpen={openSheet === 'theme'} onClose={closeSheet} />
      <Sheet isOpen={openSheet === 'disclaimer'} onClose={closeSheet} title={t('disclaimer.title')}>
        <DisclaimerCard />
        <AppText color="textSecondary">{t('disclaimer.advice')}</AppText>
      </Sheet>
    </ScreenContainer>
  );
}
