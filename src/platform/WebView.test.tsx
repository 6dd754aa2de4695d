import { nativeModules } from '../../test/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from './WebView';

function renderWebView() {
  const handlers = { onProgress: jest.fn(), onUrlChange: jest.fn(), onError: jest.fn() };
  render(<WebView url="https://example.com/story" {...handlers} />);
  const { props: nativeProps } = screen.UNSAFE_getByType('RNCWebView');
  const emitEvent = (propName: string, nativeEvent: object) =>
    act(() => nativeProps[propName]({ nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false }));
  return { handlers, nativeProps, emitEvent };
}

it.each([
  ['https://example.com/next', true],
  ['http://example.com/next', true],
  ['paperwick://sign-in?code=abc', false],
  ['intent://scan#Intent;end', false],
  ['javascript:void(0)', false],
  ['file:///data', false],
])('answers a load of %s with %j, and passes nothing to the system', (url, expectedIsAllowed) => {
  const { emitEvent } = renderWebView();

  emitEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });

  expect(nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    expectedIsAllowed,
    1,
  );
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it.each([
  ['about:blank', false, true],
  ['about:srcdoc', false, true],
  ['blob:https://example.com/7f2c', false, true],
  ['blob:https://example.com/7f2c', true, false],
  ['paperwick://sign-in?code=abc', false, false],
])('answers a load of %s with isTopFrame %j with %j', (url, isTopFrame, expectedIsAllowed) => {
  const { emitEvent } = renderWebView();

  emitEvent('onShouldStartLoadWithRequest', { url, isTopFrame, lockIdentifier: 1 });

  expect(nativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    expectedIsAllowed,
    1,
  );
});

it('exposes no bridge to the page', () => {
  expect(renderWebView().nativeProps.messagingEnabled).toBe(false);
});

it('reports the load progress', () => {
  const { handlers, emitEvent } = renderWebView();

  emitEvent('onLoadingProgress', { progress: 0.4 });

  expect(handlers.onProgress).toHaveBeenCalledWith(0.4);
});

it('reports the URL after a redirect', () => {
  const { handlers, emitEvent } = renderWebView();

  emitEvent('onLoadingFinish', { url: 'https://example.org/story' });

  expect(handlers.onUrlChange).toHaveBeenCalledWith('https://example.org/story');
});

it("reports an error without showing the library's English text", () => {
  const { handlers, emitEvent } = renderWebView();

  emitEvent('onLoadingError', { code: -2, description: 'Host not found' });

  expect(handlers.onError).toHaveBeenCalled();
  expect(screen.queryByText(/Error/)).toBeNull();
});
