import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { translateError, parseApiError } from '../../api/apiError';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { DisplayNameForm, useDisplayNameForm } from '../../components/auth/DisplayNameForm';
import {
  AppText,
  EmptyNotice,
  ErrorState,
  ScreenContainer,
  ScreenScroll,
  StackHeader,
} from '../../components/common';
import type { RootScreenProps } from '../../routes/routes';
import { signOut } from '../../store/accounts/signOut';
import { pendingUrlChanged } from '../../store/deviceSlice';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { spacing, useColors } from '../../theme';
import { useLinkRedemption } from './useLinkRedemption';
import { useSendLink } from './useSendLink';

/** A second link replaces the route's params; the key restarts the redemption. */
export function RedeemLinkScreen({ navigation, route }: RootScreenProps<'RedeemLink'>) {
  const { code = '', purpose = 'sign_in' } = route.params ?? {};
  return <LinkRedemption key={code} code={code} purpose={purpose} navigation={navigation} />;
}

type LinkRedemptionProps = Pick<RootScreenProps<'RedeemLink'>, 'navigation'> & {
  code: string;
  purpose: string;
};

function LinkRedemption({ code, purpose, navigation }: LinkRedemptionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { sendLink } = useSendLink();
  const displayNameForm = useDisplayNameForm('');
  const { failure, retryCheck, redeemWithDisplayName } = useLinkRedemption(code);
  const failureCode = parseApiError(failure)?.code;

  function requestNewLink() {
    if (purpose === 'change_email') return navigation.replace(user ? 'Email' : 'SignIn');
    const linkPurpose = purpose === 'reset_password' ? purpose : 'sign_in';
    if (user) void sendLink({ email: user.email, purpose: linkPurpose });
    else navigation.popTo('SignIn', { reason: t('auth.link.enterEmail'), linkPurpose }, { merge: true });
  }

  async function switchAccount() {
    await dispatch(signOut());
    // Sign-out remounts the navigator, so the link has to be opened again.
    dispatch(
      pendingUrlChanged(
        `paperwick://sign-in?code=${encodeURIComponent(code)}&purpose=${encodeURIComponent(purpose)}`,
      ),
    );
  }

  function renderStatus() {
    if (failureCode === 'link_expired' || failureCode === 'invalid_request') {
      return (
        <EmptyNotice
          icon={ClockAlert}
          title={t('auth.link.expiredTitle')}
          message={t('auth.link.expiredMessage')}
          action={{ label: t('auth.link.requestNew'), onPress: requestNewLink }}
        />
      );
    }
    if (failureCode === 'link_for_other_account') {
      return (
        <EmptyNotice
          icon={Users}
          title={t('auth.link.otherAccountTitle')}
          message={t('auth.link.otherAccountMessage', { name: user?.displayName })}
          action={{ label: t('auth.link.switchAccount'), onPress: () => void switchAccount() }}
        />
      );
    }
    if (failureCode === 'link_needs_session' || failureCode === 'email_unavailable') {
      const action = user
        ? { label: t('auth.linkSent.changeEmail'), onPress: requestNewLink }
        : { label: t('common.signIn'), onPress: requestNewLink };
      return (
        <EmptyNotice
          icon={Mail}
          title={t('auth.link.emailUnchangedTitle')}
          message={translateError(failure, t)}
          action={action}
        />
      );
    }
    if (failure) return <ErrorState message={translateError(failure, t)} onRetry={retryCheck} />;
    return (
      <View style={styles.progress}>
        <ActivityIndicator color={colors.accentText} size="large" />
        <AppText color="textSecondary">{t('auth.link.checking')}</AppText>
      </View>
    );
  }

  if (failureCode === 'display_name_required') {
    return (
      <AuthLayout title={t('auth.link.nameTitle')} subtitle={t('auth.link.nameSubtitle')}>
        <DisplayNameForm
          form={displayNameForm}
          submitLabel={t('auth.signUp.submit')}
          onSubmit={redeemWithDisplayName}
        />
      </AuthLayout>
    );
  }
  return (
    <ScreenContainer>
      <StackHeader isModal />
      <ScreenScroll>{renderStatus()}</ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
