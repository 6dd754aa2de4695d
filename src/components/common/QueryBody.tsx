import type { ComponentProps, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ScreenScroll } from './ScreenScroll';
import { StaleQueryBanner } from './StaleQueryBanner';

type QueryBodyProps<Data> = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
  query: ComponentProps<typeof StaleQueryBanner>['query'] & { data?: Data; isFetching: boolean };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The scrolling body of a screen, with the loading, error and offline states of `query`. */
export function QueryBody<Data>({ query, skeleton, children, ...scrollProps }: QueryBodyProps<Data>) {
  return (
    <ScreenScroll onRefresh={query.refetch} {...scrollProps}>
      {query.data ? (
        <>
          <StaleQueryBanner subject="data" query={query} />
          {children(query.data)}
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
    </ScreenScroll>
  );
}
