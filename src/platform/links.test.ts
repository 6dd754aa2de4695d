import { Linking } from 'react-native';
import { links } from './links';

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('paperwick://alerts');

  expect(await links.getInitialUrl()).toBe('paperwick://alerts');
});

it('passes on a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url: 'paperwick://alerts' });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('paperwick://alerts');
});
