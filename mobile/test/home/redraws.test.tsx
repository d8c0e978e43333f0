import { screen } from '@testing-library/react-native';

import * as text from '@/components/text';

import { letTabsBeDrawn, openApp, pass, startApi } from '../support/app';

jest.mock('@/components/text', () => {
  const actual = jest.requireActual('@/components/text');
  return { ...actual, Text: jest.fn(actual.Text.type) };
});

test('the running timer redraws only itself', async () => {
  const api = startApi();
  api.seed('POST /clock', { inAt: '2026-09-14T07:00:00+02:00' });
  await openApp();
  await letTabsBeDrawn();
  text.Text.mockClear();
  for (let second = 0; second < 10; second++) await pass(1000);
  expect(screen.getByRole('timer')).toHaveTextContent('1:00:12');
  expect(text.Text.mock.calls.map(([props]) => props.role)).toEqual(Array(10).fill('timer'));
});
