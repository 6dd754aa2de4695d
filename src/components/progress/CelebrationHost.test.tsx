import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createProgress } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import type { Celebration } from '../../api/generated';
import { showToast } from '../common';
import { CelebrationHost } from './CelebrationHost';

const ACKNOWLEDGEMENT_ROUTE = 'POST /v1/progress/acknowledgements';
const TASK: Celebration = { id: 1, kind: 'task', taskType: 'read_news', target: 2, xp: 15 };
const LEVEL: Celebration = { id: 2, kind: 'level', level: 2 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(flushPromises);
}

async function renderCelebrations(celebrations: Celebration[]) {
  const device = createFakeDevice();
  device.api.on('GET /v1/progress', createProgress({ celebrations }));
  await renderScreen(CelebrationHost, { device, user: createUser() });
  await advanceTime(100);
  return device;
}

it('shows only the first of two celebrations', async () => {
  await renderCelebrations([TASK, LEVEL]);
  expect(screen.getByTestId('celebration')).toHaveTextContent('Task completeRead 2 articles+15 XP');
});

it('moves above the toasts', async () => {
  await renderCelebrations([TASK]);
  const getBottom = () => StyleSheet.flatten(screen.getByTestId('celebration').props.style).bottom;
  const initialBottom = getBottom();
  act(() => showToast({ message: 'Saved.' }));
  await advanceTime(100);
  fireEvent(screen.getByTestId('toast'), 'layout', { nativeEvent: { layout: { height: 46 } } });
  expect(getBottom()).toBe(initialBottom + 46);
});

it('shows the second celebration after the first has ended', async () => {
  await renderCelebrations([TASK, LEVEL]);
  await advanceTime(3000);
  expect(screen.getByTestId('celebration')).toHaveTextContent('Level upLevel 2');
});

it('acknowledges each celebration that has ended', async () => {
  const device = await renderCelebrations([TASK, LEVEL]);
  await advanceTime(3000);
  await advanceTime(3000);
  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(device.api.getRequests(ACKNOWLEDGEMENT_ROUTE).map(({ body }) => body.throughId)).toEqual([1, 2]);
});

it('defers a celebration while the app is in the background', async () => {
  const device = await renderCelebrations([LEVEL]);
  act(() => device.setAppState('background'));
  await advanceTime(10_000);
  act(() => device.setAppState('active'));
  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
});

it('resends a lost acknowledgement after a restart instead of celebrating again', async () => {
  const device = await renderCelebrations([LEVEL]);
  device.api.on(ACKNOWLEDGEMENT_ROUTE, failWithNetworkError);
  await advanceTime(3000);
  await advanceTime(5000);
  screen.unmount();
  await device.restart();
  await renderScreen(CelebrationHost, { device });
  await advanceTime(100);
  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(device.api.getRequests(ACKNOWLEDGEMENT_ROUTE).length).toBeGreaterThan(1);
});
