import { expect, it, vi } from 'vitest';
import { startJobRunner } from '../../src/jobs/startJobRunner.js';
import { useProxiedInstance, WAIT_OPTIONS } from './useProxiedInstance.js';

const { instance, otherInstance, proxy } = useProxiedInstance();

it('runs jobs again after an outage of PostgreSQL, although one ended during the outage and another never ends', async () => {
  const stopRunner = await startJobRunner(instance.dependencies);
  const requestLink = (email: string) => otherInstance.guest.post('/v1/auth/links').send({ email });
  const send = vi
    .spyOn(instance.mailer, 'send')
    .mockImplementationOnce(() => new Promise(() => undefined))
    .mockImplementationOnce(() => Promise.resolve(proxy.stop()));
  await requestLink('unfinished@example.com');
  await vi.waitFor(() => expect(send).toHaveBeenCalled(), WAIT_OPTIONS);
  await requestLink('first@example.com');
  await vi.waitFor(
    async () => expect((await instance.dependencies.metrics.jobFailures.get()).values).not.toEqual([]),
    WAIT_OPTIONS,
  );
  await proxy.restart();
  await requestLink('second@example.com');
  await vi.waitFor(
    () => expect(send).toHaveBeenCalledWith(expect.objectContaining({ to: 'second@example.com' })),
    WAIT_OPTIONS,
  );
  await stopRunner();
});
