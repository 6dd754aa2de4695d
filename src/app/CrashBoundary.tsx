import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '../store/api/api';
import { EmptyNotice, ScreenContainer } from '../components/common';
import { useAppDispatch } from '../store/hooks';
import { useServices } from '../services/useServices';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScreenContainer>
      <View style={styles.content}>
        <EmptyNotice
          icon={TriangleAlert}
          title={t('app.crash.title')}
          message={t('app.crash.message')}
          action={{ label: t('app.crash.restart'), onPress: () => resetErrorBoundary() }}
        />
      </View>
    </ScreenContainer>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.reportError(error)}
      // A cached response may have caused the crash, and would cause it again.
      onReset={() => dispatch(api.util.resetApiState())}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, justifyContent: 'center' } });
