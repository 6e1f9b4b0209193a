import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { amountFen, line, v } from '@gongdao/functions/domain/schemas/fields.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FormAmount, FormDialog, FormText } from '../../src/components/form/index.js';
import { ActionButton, Callout, Item, LiveList, Page } from '../../src/components/ui/index.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useList } from '../../src/hooks/useList.js';
import { userChanged } from '../../src/store/session.js';
import { renderInApp } from './support/renderInApp.js';

jest.useFakeTimers();

const settle = (change = () => {}) =>
    act(async () => {
        change();
        await jest.advanceTimersByTimeAsync(500);
    });
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

describe('an action', () => {
    const Pay = ({ service }) => {
        const action = useAction(service, { inline: true });
        return (
            <>
                <Callout message={action.error} />
                <ActionButton action={action} input={{ fen: 1 }} label="Pay" />
            </>
        );
    };

    test('ignores a second tap while it runs', async () => {
        const service = jest.fn(() => new Promise(() => {}));
        await renderInApp(<Pay service={service} />);
        const button = screen.getByRole('button', { name: 'Pay' });
        await settle(() => [1, 2].forEach(() => fireEvent.press(button)));
        expect(service).toHaveBeenCalledTimes(1);
    });

    test('repeats an unanswered request under the same id, and an answered one under a new id', async () => {
        const service = jest.fn().mockRejectedValueOnce(new Refusal('unreachable'));
        await renderInApp(<Pay service={service} />);
        await press('Pay');
        expect(screen.getByText(/No answer from the server/)).toBeOnTheScreen();
        await press('Pay');
        await press('Pay');
        const [first, second, third] = service.mock.calls.map(([, { requestId }]) => requestId);
        expect(second).toBe(first);
        expect(third).not.toBe(first);
    });

    test('is disabled offline', async () => {
        const { setSignal } = await renderInApp(<Pay service={jest.fn()} />);
        await setSignal(false);
        expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
    });
});

describe('a list', () => {
    const listeners = [];
    const source = { key: 'names', watch: (reader, listener) => (listeners.push(listener), () => {}) };
    const Names = () => (
        <Page fixed>
            <LiveList
                list={useList(source)}
                renderRow={({ id }) => <Item title={id} />}
                empty={{ title: 'No names' }}
            />
        </Page>
    );
    const answer = (rows) => settle(() => listeners.at(-1).onValue(rows));

    test('words an empty list and a failed one differently, and keeps rows after a failed refresh', async () => {
        await renderInApp(<Names />);
        await settle(() => listeners.at(-1).onError(new Refusal('unreachable')));
        expect(screen.getByText('Could not load this')).toBeOnTheScreen();
        await press('Try again');
        await answer([]);
        expect(screen.getByText('No names')).toBeOnTheScreen();
        await answer([{ id: '王强' }]);
        await settle(() => listeners.at(-1).onError(new Refusal('unreachable')));
        expect(screen.getByText('王强')).toBeOnTheScreen();
        expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
    });

    test('shows its stored copy under the banner after a start offline, but not to the next person', async () => {
        const { disk } = await renderInApp(<Names />);
        await answer([{ id: '王强' }]);
        screen.unmount();

        const { setSignal, store } = await renderInApp(<Names />, { disk });
        await setSignal(false);
        await settle(listeners.at(-1).onUnreachable);
        expect(screen.getByText('王强')).toBeOnTheScreen();
        expect(screen.getByText(/Updates are paused/)).toBeOnTheScreen();

        await settle(() => store.dispatch(userChanged('another')));
        expect(screen.queryByText('王强')).toBeNull();
        expect([...disk.values()].join()).not.toContain('王强');
    });
});

test('a form names the cause beside the field, sends clean values, and keeps them after a refusal', async () => {
    const service = jest.fn().mockRejectedValue(new Refusal('too-long', { field: 'note', max: 2 }));
    await renderInApp(
        <FormDialog
            open
            title="Advance"
            label="Send"
            schema={v.object({ amountFen, note: line(40) })}
            service={service}
        >
            <FormAmount name="amountFen" label="Amount" />
            <FormText name="note" label="Note" />
        </FormDialog>,
    );
    fireEvent.changeText(screen.getByLabelText('Amount'), '12,5');
    await press('Send');
    expect(screen.getByText(/Use a dot for decimals/)).toBeOnTheScreen();
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(service).not.toHaveBeenCalled();

    fireEvent.changeText(screen.getByLabelText('Amount'), '１，２００元');
    fireEvent.changeText(screen.getByLabelText('Note'), ' rent ');
    await press('Send');
    expect(service.mock.calls[0][0]).toEqual({ amountFen: 120000, note: 'rent' });
    expect(screen.getByText('Use at most 2 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('１，２００元');
});

test('a screen that throws is reported, and can be opened again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const title = jest.fn(() => {
        throw new Error('broken');
    });
    const Fragile = () => <Item title={title()} />;
    const { device } = await renderInApp(<Fragile />);
    expect(device.reportError).toHaveBeenCalledWith(new Error('broken'));
    title.mockReturnValue('Mended');
    await press('Open again');
    expect(screen.getByText('Mended')).toBeOnTheScreen();
});
