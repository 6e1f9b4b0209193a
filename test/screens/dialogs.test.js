import { line, v } from '@gongdao/functions/domain/schemas/fields.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { FormDialog, FormText } from '../../src/components/form/index.js';
import { BottomDialog, Button, DateBox } from '../../src/components/ui/index.js';
import { renderInApp } from './support/renderInApp.js';

jest.useFakeTimers();

const modals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

// Each set of dialogs that the system is asked to show, from the change until all is still.
const shownAfter = async (change) => {
    const seen = [];
    await act(async () => change());
    for (let frame = 0; frame < 20; frame += 1) {
        seen.push(
            modals()
                .map(({ props }) => props['aria-label'])
                .join(' + '),
        );
        await act(() => jest.advanceTimersByTimeAsync(50));
    }
    return seen.filter((titles, index) => titles !== seen[index - 1]);
};

const press = (name) =>
    shownAfter(() => fireEvent.press(screen.getAllByText(name, { includeHiddenElements: true }).at(-1)));

test('a dialog waits until its sibling has gone, and goes only after its child', async () => {
    let show;
    const Dialogs = () => {
        const [open, setOpen] = useState([]);
        show = (...titles) => shownAfter(() => setOpen(titles));
        const dialog = (title) => ({ title, open: open.includes(title) });
        return (
            <>
                <BottomDialog {...dialog('Menu')} />
                <BottomDialog {...dialog('Shift')}>
                    <BottomDialog {...dialog('Reason')} />
                </BottomDialog>
            </>
        );
    };
    await renderInApp(<Dialogs />);
    expect(await show('Menu')).toEqual(['Menu']);
    expect(await show('Shift')).toEqual(['Menu', 'Shift']);
    expect(await show('Shift', 'Menu')).toEqual(['Shift', 'Menu']);
    expect(await show('Shift')).toEqual(['Menu', 'Shift']);
    expect(await show('Shift', 'Reason')).toEqual(['Shift + Reason']);
    expect(await show()).toEqual(['Shift + Reason', 'Shift', '']);
});

test('the back and close buttons ask before text typed in a dialog is lost', async () => {
    const onClose = jest.fn();
    const back = () => shownAfter(() => modals().at(-1).props.onRequestClose());
    await renderInApp(
        <FormDialog open onClose={onClose} title="Ask" label="Send" schema={v.object({ reason: line(40) })}>
            <FormText name="reason" label="Reason" />
        </FormDialog>,
    );
    await shownAfter(() => fireEvent.changeText(screen.getByLabelText('Reason'), 'My phone died'));
    expect(await back()).toEqual(['Ask + Leave without saving?']);
    expect((await back()).at(-1)).toBe('Ask');
    await shownAfter(() => fireEvent.press(screen.getByLabelText('Close')));
    expect(onClose).not.toHaveBeenCalled();
    await press('Leave');
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS the time that the wheel opens at can be taken, and so can one that it is turned to', async () => {
    const onChange = jest.fn();
    const DatePicker = ({ onPick }) => (
        <Button label="Turn" onPress={() => onPick(new Date(2027, 0, 15, 17, 30))} />
    );
    await renderInApp(<DateBox mode="time" label="Start" onChange={onChange} />, { DatePicker });
    const open = () => shownAfter(() => fireEvent.press(screen.getByRole('button', { name: /Start/ })));
    await open();
    await press('Done');
    await open();
    await press('Turn');
    await press('Done');
    expect(onChange.mock.calls).toEqual([['08:00'], ['17:30']]);
});
