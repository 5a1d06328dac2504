import { renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';
import { ThemeProvider, useTheme } from './theme';

jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  getColorScheme: jest.fn(),
  addChangeListener: () => ({ remove: jest.fn() }),
}));

const wrapper = ({ children }) => <ThemeProvider preferredTextScale={1}>{children}</ThemeProvider>;

test('a render applies a color scheme that changed without an event', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  Appearance.getColorScheme.mockReturnValue('light');
  const { result, rerender } = renderHook(useTheme, { wrapper });
  await waitFor(() =>
    expect(result.current).toMatchObject({ isDark: false, isMotionReduced: true }),
  );
  Appearance.getColorScheme.mockReturnValue('dark');
  rerender({});
  expect(result.current.isDark).toBe(true);
});
