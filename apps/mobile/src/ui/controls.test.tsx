import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { renderWithProviders } from '../../test/render-app';
import { Button } from './button';
import { Chip } from './chip';
import { ConfirmDialog } from './confirm-dialog';
import { ErrorBoundary } from './error-boundary';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Slider } from './slider';
import { Text } from './text';
import { TextField } from './text-field';
import { ToggleRow } from './toggle-row';

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  function ScreenWithSheet() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Chip label="Open" onPress={() => setIsOpen(true)} />
        <Sheet title="Layers" isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Text>Content</Text>
        </Sheet>
      </>
    );
  }

  async function openSheet() {
    await renderWithProviders(<ScreenWithSheet />);
    await userEvent.press(screen.getByRole('button', { name: 'Open' }));
    await screen.findByText('Content');
  }

  test('hides the screen behind it from screen readers', async () => {
    await openSheet();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  test('closes on the back button, and consumes that event', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(() => expect(handleBackPress()).toBe(true));

    expect(screen.queryByText('Content')).toBeNull();
    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isBusy onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a toggle row is a switch that reports the opposite state', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<ToggleRow title="Smoothing" isOn onChange={onChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Smoothing', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a text field announces its error in place of its hint', async () => {
  await renderWithProviders(<TextField label="Title" hint="Optional" error="Too long" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
});

test('a search field can be cleared', async () => {
  const onChangeText = jest.fn();
  await renderWithProviders(
    <SearchField label="Search" value="Moore" onChangeText={onChangeText} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a slider reports its new value', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <Slider
      label="Speed"
      valueText="4 fps"
      value={4}
      minimum={1}
      maximum={10}
      step={1}
      onChange={onChange}
    />,
  );
  await fireEvent(screen.getByLabelText('Speed'), 'valueChange', 7);
  expect(onChange).toHaveBeenCalledWith(7);
});

test('cancelling a confirm dialog does not confirm it', async () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithProviders(
    <ConfirmDialog
      isOpen
      title="Delete?"
      message="It is final."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});

test('an error boundary renders its children again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Screen = jest.fn(() => {
    throw new Error('Render failure');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );

  Screen.mockImplementation(() => <Text>Recovered</Text>);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
