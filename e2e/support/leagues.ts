import type { AppDriver } from './AppDriver';

/** Signs up a user who is 3rd in a full Silver group of their own, and returns a function that ends that group's week. */
export async function signUpInSilverGroup(app: AppDriver) {
  await app.signUp();
  const { groupId } = await app.sendRequest('POST', '/dev/leagues/silver-group', {
    userId: app.session?.user.id,
  });
  return () => app.sendRequest('POST', '/dev/leagues/end-week', { groupId });
}
