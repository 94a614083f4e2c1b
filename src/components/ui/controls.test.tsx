import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import '@/i18n/i18n';

describe('Button', () => {
  function pressSave() {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('ignores a second press while the first is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);

    // One act scope delivers both presses before React renders the busy state.
    act(() => {
      pressSave();
      pressSave();
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts another press after the first has settled', async () => {
    const onPress = jest.fn(() => Promise.resolve());
    render(<Button label="Save" onPress={onPress} />);

    await act(async () => pressSave());
    await act(async () => pressSave());

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test.each([{ isBusy: true }, { disabled: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    pressSave();

    expect(onPress).not.toHaveBeenCalled();
  });

  test('keeps its label in the layout while busy', () => {
    render(<Button label="Save" onPress={jest.fn()} isBusy />);

    expect(screen.getByRole('button', { busy: true })).toHaveTextContent('Save');
  });
});

describe('TextField', () => {
  test('counts grapheme clusters of the trimmed text', () => {
    render(<TextField label="Comment" value=" 🇰🇷안녕 " maxCharacters={1000} />);

    expect(screen.getByText('3 / 1,000')).toBeOnTheScreen();
  });

  test('marks the counter when the text is over the limit', () => {
    render(<TextField label="Comment" value="abcd" maxCharacters={3} />);

    expect(screen.getByText('4 / 3')).toHaveStyle({ color: '#D0263B' });
  });

  test('replaces the hint with the error', () => {
    render(<TextField label="Nickname" hint="2 to 20 characters" error="Already taken" />);

    expect(screen.getByText('Already taken')).toBeOnTheScreen();
    expect(screen.queryByText('2 to 20 characters')).toBeNull();
  });

  test('reports text typed into the input that its label names', () => {
    const onChangeText = jest.fn();
    render(<TextField label="Email" isLabelHidden value="" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Email'), 'yuna@example.com');

    expect(onChangeText).toHaveBeenCalledWith('yuna@example.com');
  });
});
