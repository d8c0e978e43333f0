import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar, instantOfTyped, invalidInput, offsetChangesOf, text } from '@timecard/domain';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { ChoiceField, DateField, FormScreen, Text, TextField, TypedTimeField, useForm } from '@/components';
import { DialogProvider } from '@/components/dialog';
import { ConnectionNeeded } from '@/services/connection-needed';

import { pass } from '../support/app';
import { choose, pickDate, pickTime, press, type } from '../support/fields';

const calendar = new Calendar(offsetChangesOf('Europe/Stockholm'));
const Stack = createNativeStackNavigator();
const Start = () => <Text>Start</Text>;
const save = jest.fn();

function Sample({ navigation }) {
  const form = useForm({
    initialValues: { name: '', kind: '', day: '', start: { date: '2026-09-14', time: '08:00' } },
    schema: object({ name: text(10).required() }),
    fieldNames: { fullName: 'name' },
    async onSubmit(values) {
      await save({ ...values, start: instantOfTyped(values.start, calendar) });
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Sample">
      <TextField name="name" label="Name" />
      <ChoiceField name="kind" label="Kind" options={[{ value: 'meal', label: 'Meal' }]} />
      <DateField name="day" label="Day" />
      <TypedTimeField name="start" label="Start" calendar={calendar} />
    </FormScreen>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  save.mockReset();
  render(
    <DialogProvider>
      <NavigationContainer initialState={{ routes: [{ name: 'Start' }, { name: 'Sample' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Start" component={Start} />
          <Stack.Screen name="Sample" component={Sample} />
        </Stack.Navigator>
      </NavigationContainer>
    </DialogProvider>,
  );
  await pass(100);
});

test('errors wait for a try to save, and then follow the value', async () => {
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  expect(save).not.toHaveBeenCalled();
  await type('Name', 'Åsa');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a double tap saves once, and the form closes without a question', async () => {
  await type('Name', 'Åsa');
  await choose('Kind', 'meal');
  await pickDate('Day', '2026-06-01');
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await pass(100);
  expect(save.mock.calls).toEqual([
    [{ name: 'Åsa', kind: 'meal', day: '2026-06-01', start: '2026-09-14T06:00:00.000Z' }],
  ]);
  expect(screen.queryByText('Sample')).toBeNull();
});

test('a refusal is shown by its field, any other failure on top, and the text stays', async () => {
  await type('Name', 'Åsa');
  save.mockRejectedValueOnce(invalidInput({ en: 'That name is taken.', sv: '' }, 'fullName'));
  await press('Save');
  expect(screen.getByText('That name is taken.')).toBeVisible();
  expect(screen.queryByText('Not saved')).toBeNull();

  save.mockRejectedValueOnce(new ConnectionNeeded());
  await press('Save');
  expect(screen.getByText(/^Connection needed/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Åsa');
});

test('Back asks before it drops typed text', async () => {
  await type('Name', 'Åsa');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Åsa');
  await press('Back');
  await press('Discard');
  expect(screen.queryByText('Sample')).toBeNull();
});

test('Back during a save waits for it, and stays if it fails', async () => {
  await type('Name', 'Åsa');
  save.mockImplementation(
    () => new Promise((_resolve, reject) => setTimeout(reject, 15_000, new ConnectionNeeded())),
  );
  await press('Save');
  await press('Back');
  await pass(15_000);
  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Åsa');
});

test('a skipped time is explained, and a repeated one asked about', async () => {
  await type('Name', 'Åsa');
  await pickDate('Start date', '2026-03-29');
  await pickTime('Start time', '02:30');
  expect(screen.getByRole('alert')).toHaveTextContent(/There was no 02:30 on 29 Mar/);

  await pickDate('Start date', '2026-10-25');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/02:30 came twice/);
  expect(save).not.toHaveBeenCalled();
  await press('The second 02:30', 'radio');
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ start: '2026-10-25T01:30:00.000Z' }));
});

test.each([
  ['Day', '9999-12-31'],
  ['Start date', '0020-09-14'],
])('a year out of range in "%s" stops the save until it is corrected', async (label, date) => {
  await type('Name', 'Åsa');
  await pickDate(label, date);
  await pickTime('Start time', '09:00');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Check the year/);
  expect(save).not.toHaveBeenCalled();

  await pickDate(label, '2026-09-14');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ start: '2026-09-14T07:00:00.000Z' }));
});

test("a redraw leaves an open picker alone, or Android's dialog would jump back to where it began", async () => {
  await press('Day');
  const watchedByAndroid = () => {
    const { onValueChange, onDismiss, value } = screen.getByTestId('Day picker').props;
    return [onValueChange, onDismiss, value.getTime()];
  };
  const before = watchedByAndroid();
  jest.setSystemTime(Date.now() + 86_400_000);
  await type('Name', 'Åsa');
  expect(watchedByAndroid()).toEqual(before);
});

test('the keyboard goes when a layer opens, since it would lie over it', async () => {
  await type('Name', 'Åsa');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await press('Back');
  expect(dismiss).toHaveBeenCalledTimes(1);
});
