// What a browser cannot show of sheets and dialogs: the keyboard, and the rules of iOS.
import { render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Dialog from '../src/components/feedback/Dialog';
import Sheet from '../src/components/feedback/Sheet';

// The tap guard's timer would otherwise fire outside a test.
jest.useFakeTimers();

const draw = (overlays) => <SafeAreaProvider>{overlays}</SafeAreaProvider>;

test('a sheet puts away the keyboard as it opens, and not again while it is typed in', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(draw(<Sheet visible={false} title="Filter" />));
  expect(dismiss).not.toHaveBeenCalled();
  screen.rerender(draw(<Sheet visible title="Filter" />));
  screen.rerender(draw(<Sheet visible title="Filter" footer={<Text>Show 3 cars</Text>} />));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('two can be open side by side, since on iOS neither is a presented view controller', () => {
  render(
    draw([<Sheet key="a" visible title="Car" />, <Dialog key="b" visible title="Drop it?" />]),
  );
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
});
