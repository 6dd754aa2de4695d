import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HOLDING_SORT_KEYS, type HoldingSortKey } from '../../domain/portfolio/sortHoldings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sortKeyChanged } from '../../store/portfolio/portfolioDisplaySlice';
import { HeaderAction, ListRow, Sheet } from '../common';

export function HoldingSortAction() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sortKey = useAppSelector((state) => state.portfolioDisplay.sortKey);
  const [isOpen, setIsOpen] = useState(false);

  function selectSortKey(key: HoldingSortKey) {
    dispatch(sortKeyChanged(key));
    setIsOpen(false);
  }

  return (
    <>
      <HeaderAction
        icon={ArrowDownWideNarrow}
        accessibilityLabel={t('portfolio.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('portfolio.sort.title')}>
        <View>
          {HOLDING_SORT_KEYS.map((key, index) => (
            <ListRow
              key={key}
              title={t(`portfolio.sort.${key}`)}
              isSelected={key === sortKey}
              hasDivider={index < HOLDING_SORT_KEYS.length - 1}
              onPress={() => selectSortKey(key)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
