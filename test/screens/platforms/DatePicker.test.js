import { native } from '../support/nativeModules.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../../src/device/DatePicker.js';

const march = (day) => new Date(2027, 2, day, 12);

test('a pick is reported; Android’s dialog opens once however often the screen draws, and closes itself', async () => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    const dialog = native.RNCDatePicker.open;
    let answer;
    dialog.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const picker = () => (
        <DatePicker mode="date" value={march(5)} onPick={(day) => onPick(day)} onClose={onClose} />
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
    expect(onPick.mock.calls.flat()).toEqual([march(9)]);
    expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
