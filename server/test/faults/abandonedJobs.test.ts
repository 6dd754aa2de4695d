import { expect, it, vi } from 'vitest';
import { unlockAbandonedJobsJob } from '../../src/jobs/unlockAbandonedJobs.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it.each([
  ['3 minutes', 1],
  ['0 seconds', 0],
])('an email job that another process locked %s ago is sent %i times', async (lockAge, sendCount) => {
  const send = vi.spyOn(server.mailer, 'send');
  await server.guest.post('/v1/auth/links').send({ email: 'learner@example.com' });
  await server.dependencies.pool.query(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - $1::interval",
    [lockAge],
  );
  await unlockAbandonedJobsJob.run(server.dependencies, {});
  await server.runJobs();
  expect(send).toHaveBeenCalledTimes(sendCount);
});
