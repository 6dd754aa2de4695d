import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { pressButton, runAndFlush } from '../../../test/interactions';
import { createCluster } from '../../../test/newsFactories';
import { renderScreen } from '../../../test/renderScreen';
import { ArticleScreen } from './ArticleScreen';

const RELATED_ITEM = createCluster(2, { source: 'Ledger', url: 'https://ledger.example/2' });
const CLUSTER = createCluster(1, { relatedItems: [RELATED_ITEM] });

async function renderArticle(options = {}) {
  const device = createFakeDevice();
  device.api.on('GET /v1/news/:id', CLUSTER);
  device.api.on('GET /v1/saved-news', { items: [] });
  device.api.on('POST /v1/news/:id/reads', {});
  const rendered = await renderScreen(ArticleScreen, {
    device,
    params: { newsItemId: CLUSTER.id },
    ...options,
  });
  await screen.findByTestId('web-view');
  return rendered;
}

const getWebView = () => screen.getByTestId('web-view');

it('shows the load progress', async () => {
  await renderArticle();
  fireEvent(getWebView(), 'progress', 0.6);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
});

it('hides the progress once the page has loaded', async () => {
  await renderArticle();
  fireEvent(getWebView(), 'progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it("shows the publisher's domain", async () => {
  await renderArticle();
  expect(screen.getByText('wire.example')).toBeOnTheScreen();
});

it("replaces the publisher's name with the domain of a followed link", async () => {
  await renderArticle();
  fireEvent(getWebView(), 'urlChange', 'https://other.example/offer');
  expect(screen.getByText('other.example')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Wire' })).toBeNull();
});

it("shares and opens the chosen publisher's article", async () => {
  const { device } = await renderArticle();
  await pressButton('Ledger');
  fireEvent(getWebView(), 'urlChange', 'about:blank');
  await pressButton('Share');
  await pressButton('Open in browser');
  expect(getWebView().props.url).toBe(RELATED_ITEM.url);
  expect(device.services.sharing.shareLink).toHaveBeenCalledWith({ title: 'Story 2', url: RELATED_ITEM.url });
  expect(device.services.links.openExternalUrl).toHaveBeenCalledWith(RELATED_ITEM.url);
});

it('shows the summary when the page fails', async () => {
  await renderArticle();
  fireEvent(getWebView(), 'error');
  expect(screen.getByText('Summary 1')).toBeOnTheScreen();
});

it('loads a failed page again on Retry', async () => {
  await renderArticle();
  fireEvent(getWebView(), 'error');
  await pressButton('Retry');
  expect(getWebView()).toBeOnTheScreen();
});

it('loads a page that failed offline again on reconnect', async () => {
  const { device } = await renderArticle();
  await runAndFlush(() => device.setOnline(false));
  fireEvent(getWebView(), 'error');
  await runAndFlush(() => device.setOnline(true));
  expect(getWebView()).toBeOnTheScreen();
});

it('reports the opened article for a user', async () => {
  const { device } = await renderArticle({ user: createUser() });
  await act(flushPromises);
  expect(device.api.getRequests(`POST /v1/news/${CLUSTER.id}/reads`)).toHaveLength(1);
});

it('sends a guest to Sign in before saving', async () => {
  const { onNavigate } = await renderArticle();
  await pressButton('Save article');
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignIn' }));
});

it("shows the server's reason and stays unsaved when saving is refused", async () => {
  const { device } = await renderArticle({ user: createUser() });
  device.api.on(
    'PUT /v1/saved-news/:id',
    createErrorResponse(409, 'saved_news_limit_reached', 'Remove one first.'),
  );
  await pressButton('Save article');
  expect(await screen.findByText('Remove one first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save article')).toBeOnTheScreen();
});

it("marks a cluster whose saved article is another publisher's, and removes that article", async () => {
  const device = createFakeDevice();
  device.api.on('GET /v1/news/:id', CLUSTER);
  device.api.on('GET /v1/saved-news', { items: [{ ...RELATED_ITEM, clusterId: CLUSTER.clusterId }] });
  device.api.on('DELETE /v1/saved-news/:id', {});
  await renderScreen(ArticleScreen, { device, user: createUser(), params: { newsItemId: CLUSTER.id } });
  await screen.findByLabelText('Remove from saved');
  await pressButton('Remove from saved');
  expect(device.api.getRequests(`DELETE /v1/saved-news/${RELATED_ITEM.id}`)).toHaveLength(1);
});
