import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import { ScreenContainer, TabHeader, TextTabs } from '../../components/common';
import { PROGRESS_TABS, type ProgressTab, type TabScreenProps } from '../../routes/routes';
import { spacing } from '../../theme';
import { LearnTab } from '../learning/LearnTab';
import { AchievementsTab } from './AchievementsTab';
import { TodayTab } from './TodayTab';

/** Each tab loads its own data, scrolls by itself and decides what a guest sees. */
const TAB_COMPONENTS: Record<ProgressTab, ComponentType> = {
  today: TodayTab,
  learn: LearnTab,
  achievements: AchievementsTab,
};

export function ProgressScreen({ navigation, route }: TabScreenProps<'Progress'>) {
  const { t } = useTranslation();
  const selectedTab = route.params?.tab ?? 'today';
  const SelectedTab = TAB_COMPONENTS[selectedTab];
  return (
    <ScreenContainer testID="progress-screen">
      <TabHeader title={t('progress.title')} actions={<AlertsBellAction />} />
      <TextTabs
        options={PROGRESS_TABS.map((value) => ({ value, label: t(`progress.tabs.${value}`) }))}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab })}
        contentStyle={styles.tabs}
      />
      <SelectedTab />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
