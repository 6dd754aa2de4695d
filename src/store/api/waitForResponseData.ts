/** Resolves to a mutation's response data, or to undefined if it fails. The mutation's caller reports the error. */
export async function waitForResponseData<Data>(
  queryFulfilled: Promise<{ data: Data }>,
): Promise<Data | undefined> {
  return (await queryFulfilled.catch(() => undefined))?.data;
}
