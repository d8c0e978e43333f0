import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '@/components';
import { ThemeProvider } from '@/theme';

test.each([
  [1, 'Anställningsuppgifter och nummer'],
  [2, 'Anställnings\u00aduppgifter och nummer'],
])('a compound may break at its joint only where text is cramped: scale %i', (fontScale, shown) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  render(
    <ThemeProvider choice="light">
      <Text>Anställningsuppgifter och nummer</Text>
    </ThemeProvider>,
  );
  expect(screen.toJSON().children).toEqual([shown]);
});
