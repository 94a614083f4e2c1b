import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showActionMenu } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import '@/i18n/i18n';

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <OverlayProvider>{children}</OverlayProvider>
    </SafeAreaInsetsContext>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<></>, { wrapper: Providers });
});

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Opens a confirmation and returns a mock that receives its result. */
async function openConfirmation() {
  const onResult = jest.fn();
  await act(async () => {
    void confirmAction({ title: 'Delete this draft?', confirmLabel: 'Delete' }).then(onResult);
  });
  return onResult;
}

describe('confirmAction', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (buttonName, expected) => {
    const onResult = await openConfirmation();

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  test('the Android back button resolves to false', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const onResult = await openConfirmation();
    platform.restore();

    await act(async () =>
      addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test('closes after an answer', async () => {
    await openConfirmation();

    await pressButton('Delete');

    expect(screen.queryByText('Delete this draft?')).toBeNull();
  });

  test('a second confirmation cancels only the first', async () => {
    const onFirstResult = await openConfirmation();

    const onSecondResult = await openConfirmation();

    expect(onFirstResult).toHaveBeenCalledWith(false);
    expect(onSecondResult).not.toHaveBeenCalled();
  });
});

test('the action menu runs the chosen action', async () => {
  const onPress = jest.fn();
  act(() => showActionMenu({ actions: [{ label: 'Edit', onPress }] }));

  await pressButton('Edit');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('an input in a sheet shows the value that its screen holds', () => {
  function CodeSheet() {
    const [code, setCode] = useState('');
    return (
      <Sheet isOpen onClose={jest.fn()} title="Redeem">
        <TextField label="Code" value={code} onChangeText={(text) => setCode(text.toUpperCase())} />
      </Sheet>
    );
  }
  screen.rerender(<CodeSheet />);

  fireEvent.changeText(screen.getByLabelText('Code'), 'ab12');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AB12');
});

test('a toast closes by itself', () => {
  act(() => showToast({ message: 'Saved' }));
  const toast = screen.getByText('Saved');

  act(() => jest.advanceTimersByTime(4000));

  expect(toast).not.toBeOnTheScreen();
});
