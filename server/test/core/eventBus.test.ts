import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { publishEvents } from '../../src/db/eventBus.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const waitForCall = (listener) => vi.waitFor(() => expect(listener).toHaveBeenCalled(), { timeout: 20_000 });

function subscribeTo(topic) {
  const listener = vi.fn();
  server.dependencies.eventBus.subscribe(topic, listener);
  return listener;
}

describe('event bus', () => {
  it('delivers an event only to the listeners of its topic', async () => {
    const [otherListener, listener] = [subscribeTo('other'), subscribeTo('example')];
    await publishEvents(server.database, ['example']);
    await waitForCall(listener);
    expect(otherListener).not.toHaveBeenCalled();
  });

  it('runs every listener after its connection is re-established', async () => {
    const listener = subscribeTo('example');
    await server.database.execute(
      sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
    );
    await waitForCall(listener);
  });
});
