import type { ReactNode } from 'react';
import type { ProgressOverview } from '../../api/generated';
import { QueryBody } from '../../components/common';
import { ProgressGuestState } from '../../components/progress/ProgressGuestState';
import { useGetProgressQuery } from '../../store/api/progressApi';
import { useCurrentUser } from '../../store/hooks';
import { useRefreshWhileVisible } from './useRefreshWhileVisible';

type ProgressBodyProps = { skeleton: ReactNode; children: (progress: ProgressOverview) => ReactNode };

/** The scrolling body of a tab that shows the signed-in user's progress. */
export function ProgressBody({ skeleton, children }: ProgressBodyProps) {
  const user = useCurrentUser();
  const query = useGetProgressQuery(undefined, { skip: !user });
  useRefreshWhileVisible(query);
  if (!user) return <ProgressGuestState />;
  return (
    <QueryBody query={query} skeleton={skeleton}>
      {children}
    </QueryBody>
  );
}
