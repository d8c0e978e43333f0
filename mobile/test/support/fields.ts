import { fireEvent, screen } from '@testing-library/react-native';

import { pass } from './app';

/** Opens the row's picker, unless it is open already or, like Android's list, always there. */
function pickerOf(label) {
  if (!screen.queryByTestId(`${label} picker`)) fireEvent.press(screen.getByRole('button', { name: label }));
  return screen.getByTestId(`${label} picker`);
}

async function pickMoment(label, text) {
  const moment = new Date(text);
  fireEvent(pickerOf(label), 'valueChange', { nativeEvent: { timestamp: moment.getTime() } }, moment);
  await pass(0);
}

export const pickDate = (label, date) => pickMoment(label, `${date}T12:00:00Z`);

export const pickTime = (label, time) => pickMoment(label, `2000-01-01T${time}:00Z`);

export async function choose(label, value) {
  fireEvent(pickerOf(label), 'valueChange', value);
  await pass(0);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(0);
}

/** Presses the topmost control of that name, so a dialog's button wins over the screen's. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pass(100);
}
