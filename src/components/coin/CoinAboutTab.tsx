import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { Coin, CoinProfile } from '../../api/generated';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import { useGetCoinProfileQuery } from '../../store/api/coinApi';
import { radii } from '../../theme';
import {
  AppText,
  EmptyNotice,
  QueryPlaceholder,
  ScreenScroll,
  SectionHeader,
  Skeleton,
  StaleQueryBanner,
} from '../common';
import { CategoryChips } from '../markets/CategoryChips';
import { CoinLinkList } from './CoinLinkList';
import { useHistoryPolling } from './useHistoryPolling';

const SKELETON_LINE_WIDTHS = ['45%', '100%', '100%', '92%', '100%', '60%'] as const;

type CoinAboutTabProps = { coin: Pick<Coin, 'id' | 'name'>; onShowOverview: () => void };

export function CoinAboutTab({ coin, onShowOverview }: CoinAboutTabProps) {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const query = useGetCoinProfileQuery({ coinId: coin.id, language });
  const profile = query.currentData;
  useHistoryPolling(query, profile?.isPending);

  function renderProfile({ description, descriptionLanguage, links, categoryIds }: CoinProfile) {
    if (description === null && links.length === 0 && categoryIds.length === 0) {
      return (
        <EmptyNotice
          icon={BookOpen}
          title={t('coin.about.emptyTitle')}
          message={t('coin.about.emptyMessage')}
          action={{ label: t('coin.about.emptyAction'), onPress: onShowOverview }}
        />
      );
    }
    return (
      <>
        {description !== null && (
          <>
            <SectionHeader title={coin.name} />
            <AppText
              color="textSecondary"
              selectable
              accessibilityLanguage={descriptionLanguage ?? undefined}
            >
              {description}
            </AppText>
            <AppText variant="bodySmall" color="textTertiary">
              {descriptionLanguage === language
                ? t('coin.about.sourceNote')
                : t('coin.about.englishSourceNote')}
            </AppText>
          </>
        )}
        {categoryIds.length > 0 && (
          <>
            <SectionHeader title={t('coin.about.categories')} />
            <CategoryChips categoryIds={categoryIds} />
          </>
        )}
        {links.length > 0 && (
          <>
            <SectionHeader title={t('coin.about.links')} />
            <CoinLinkList links={links} />
          </>
        )}
      </>
    );
  }

  const skeleton = SKELETON_LINE_WIDTHS.map((width, index) => (
    <Skeleton key={index} width={width} height={14} radius={radii.badge} />
  ));
  return (
    <ScreenScroll onRefresh={query.refetch} testID="coin-about">
      {profile && !profile.isPending ? (
        <>
          <StaleQueryBanner subject="data" query={query} />
          {renderProfile(profile)}
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
    </ScreenScroll>
  );
}
