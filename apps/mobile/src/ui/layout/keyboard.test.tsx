import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { KeyboardScrollView } from './keyboard';
import { useScrollIntoView } from './use-scroll-into-view';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

const createMeasuredView = (top, height) => ({
  measureInWindow: (callback) => callback(0, top, 390, height),
});

function RevealedView({ top, height }) {
  const [viewRef, scrollIntoView] = useScrollIntoView();
  useEffect(() => {
    viewRef.current = createMeasuredView(top, height);
    scrollIntoView();
  });
  return null;
}

test.each([
  { name: 'under the keyboard', top: 300, height: 200, expectedOffset: 150 },
  { name: 'taller than the visible area', top: 300, height: 900, expectedOffset: 250 },
  { name: 'above the visible area', top: 70, height: 40, expectedOffset: 20 },
])('a phone scrolls to a view that is $name', async ({ top, height, expectedOffset }) => {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.mocked(KeyboardController.state).mockReturnValue({ height: 300 });
  render(
    <KeyboardScrollView>
      <RevealedView top={top} height={height} />
    </KeyboardScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.fn();
  Object.assign(scrollView.instance, {
    scrollTo,
    getNativeScrollRef: () => createMeasuredView(100, 600),
  });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 50 } } });

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset }));
});
