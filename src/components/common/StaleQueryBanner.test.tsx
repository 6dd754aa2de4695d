import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { StaleQueryBanner } from './StaleQueryBanner';

const fulfilledTimeStamp = new Date(2020, 2, 5, 14, 2).getTime();

function renderBanner(query: object) {
  return renderScreen(() => <StaleQueryBanner subject="news" query={{ refetch: jest.fn(), ...query }} />);
}

it('renders nothing while the phone is online and the query is fresh', async () => {
  await renderBanner({ fulfilledTimeStamp });

  expect(screen.queryByText('Stale news')).toBeNull();
});

it('gives the time of the cached result while the phone is offline', async () => {
  const { device } = await renderBanner({ fulfilledTimeStamp });

  act(() => device.setOnline(false));

  expect(screen.getByText('You’re offline. Last updated 5 Mar, 14:02.')).toBeOnTheScreen();
});

it('reports a failed refresh', async () => {
  await renderBanner({ fulfilledTimeStamp, error: new Error() });

  expect(screen.getByText('We couldn’t refresh. Last updated 5 Mar, 14:02.')).toBeOnTheScreen();
});

it('leaves a failed next page to the list', async () => {
  await renderBanner({ fulfilledTimeStamp, error: new Error(), isFetchNextPageError: true });

  expect(screen.queryByText('Stale news')).toBeNull();
});

it('renders nothing without a cached result', async () => {
  await renderBanner({ error: new Error() });

  expect(screen.queryByText('Stale news')).toBeNull();
});

it('refetches on Retry', async () => {
  const refetch = jest.fn().mockResolvedValue({});
  await renderBanner({ fulfilledTimeStamp, error: new Error(), refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await act(flushPromises);

  expect(refetch).toHaveBeenCalledTimes(1);
});
