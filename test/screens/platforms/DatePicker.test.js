import { native } from '../support/nativeModules.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../../src/device/DatePicker.js';

const march = (day) => new Date(2027, 2, day, 12);

test('an empty field starts on its first allowed day, which can be chosen, and a pick closes it', async () => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    const dialog = native.RNCDatePicker.open;
    let answer;
    dialog.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const picker = () => (
        <DatePicker mode="date" empty value={march(1)} min={march(5)} onPick={onPick} onClose={onClose} />
    );
    render(picker());
    screen.rerender(picker());

    const timestamp = march(9).getTime();
    if (Platform.OS === 'android') {
        expect(dialog.mock.calls).toMatchObject([[{ value: march(5).getTime() }]]);
        await act(async () => answer({ action: 'dateSetAction', timestamp }));
    } else {
        fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });
    }
    expect(onPick.mock.calls.flat()).toEqual(
        Platform.select({ android: [march(9)], ios: [march(5), march(9)] }),
    );
    expect(onClose).toHaveBeenCalledTimes(1);
});
