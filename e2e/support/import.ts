import type { AppDriver } from './AppDriver';

export async function chooseCsvFile(app: AppDriver, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose file');
  await (
    await fileChooser
  ).setFiles({ name: 'trades.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Opens the import screen as a new user. */
export async function openImport(app: AppDriver) {
  await app.signUp();
  await app.start();
  await app.navigate('PortfolioImport');
  await app.page.getByTestId('import-screen').waitFor();
}
