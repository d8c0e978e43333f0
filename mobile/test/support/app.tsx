import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { phone } from './phone';
import { signIn, startSession } from './session';

export { startApi } from './session';

/** Lets fake time run, with all that it sets off. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits until the tabs that are out of sight have been drawn, with their records. It takes two seconds. */
export async function letTabsBeDrawn() {
  for (let step = 0; step < 4; step++) await pass(500);
}

/** Jumps to a later time, as when the phone has lain in a pocket. */
export async function jumpTo(time) {
  jest.setSystemTime(new Date(time).getTime() - 60_000);
  await pass(60_000);
}

export async function launchApp() {
  render(<App />);
  await pass(100);
}

/** Opens the app as someone who signed in earlier. Call `startApi` and seed it first. */
export async function openApp(employeeId = 'alex') {
  const session = await startSession();
  await signIn(session, employeeId);
  await session.stop();
  await launchApp();
}

export async function restartApp() {
  screen.unmount();
  await launchApp();
}

async function setConnected(isConnected) {
  await act(async () => phone.networkListeners.forEach((listener) => listener({ isConnected })));
  await pass(100);
}

export function goOffline(api) {
  api.failNetwork();
  return setConnected(false);
}

export function goOnline(api) {
  api.succeed();
  return setConnected(true);
}
