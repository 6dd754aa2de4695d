import { and, eq, isNull, lte, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { defineQueuedJob, type Job } from '../../jobs/defineJob.js';
import { LINK_LIFETIME_MS, renderLinkEmail, renderNoAccountEmail } from './linkEmail.js';
import { generateSecretToken, hashSecretToken } from './secretTokens.js';
import { REFRESH_TOKEN_LIFETIME_MS } from './sessionService.js';
import { deletedAccountTokens, refreshTokens, sessions, signInLinks } from './tables.js';
import { findUserByEmail } from './userRepository.js';

/** The code is generated here rather than in the request, so that the job queue never stores it. */
export const sendLinkEmailJob = defineQueuedJob({
  name: 'send_link_email',
  payload: z.object({ linkId: z.uuid() }),
  // The last attempt runs about 10 minutes after the first.
  maxAttempts: 7,
  async run({ clock, config, database, mailer }, { linkId }) {
    const code = generateSecretToken();
    const [link] = await database
      .update(signInLinks)
      .set({ codeHash: hashSecretToken(code), expiresAt: new Date(clock.now().getTime() + LINK_LIFETIME_MS) })
      .where(and(eq(signInLinks.id, linkId), isNull(signInLinks.sentAt)))
      .returning();
    if (!link) return;
    const isResetWithoutAccount =
      link.purpose === 'reset_password' && !(await findUserByEmail(database, link.email));
    const content = isResetWithoutAccount
      ? renderNoAccountEmail(link.language)
      : renderLinkEmail({ ...link, code, publicUrl: config.PUBLIC_URL });
    await mailer.send({ to: link.email, ...content });
    await database.update(signInLinks).set({ sentAt: clock.now() }).where(eq(signInLinks.id, linkId));
  },
});

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete_expired_credentials',
  schedule: '17 * * * *',
  async run({ clock, database }) {
    const tokenCutoff = new Date(clock.now().getTime() - REFRESH_TOKEN_LIFETIME_MS);
    await database.delete(signInLinks).where(lte(signInLinks.expiresAt, clock.now()));
    await database.delete(refreshTokens).where(lte(refreshTokens.createdAt, tokenCutoff));
    await database.delete(deletedAccountTokens).where(lte(deletedAccountTokens.createdAt, tokenCutoff));
    const sessionTokens = database
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.sessionId, sessions.id));
    await database
      .delete(sessions)
      .where(and(lte(sessions.createdAt, tokenCutoff), notExists(sessionTokens)));
  },
};

export const accountJobs: Job[] = [sendLinkEmailJob, deleteExpiredCredentialsJob];
