import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCategories } from '../../store/market/useCategories';
import { QueryPlaceholder, Skeleton, SkeletonGroup } from '../common';
import { CategoryCard } from './CategoryCard';
import { ChangePeriodControl } from './ChangePeriodControl';

const CARD_HEIGHT = 128;

export function CategoryList({ emptyNotice }: { emptyNotice: ReactNode }) {
  const navigation = useNavigation();
  const query = useCategories();
  if (!query.data) {
    const skeleton = (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} />
        <Skeleton height={CARD_HEIGHT} />
        <Skeleton height={CARD_HEIGHT} />
      </SkeletonGroup>
    );
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  if (query.data.items.length === 0) return emptyNotice;
  return (
    <>
      <ChangePeriodControl />
      {query.data.items.map((category) => (
        <CategoryCard
          key={category.id}
          category={category}
          onPress={() => navigation.navigate('Category', { categoryId: category.id })}
        />
      ))}
    </>
  );
}
