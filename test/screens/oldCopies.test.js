// A screen opens from a stored row at once, but must not send that row's old values back.
import { draftLineOf } from '@gongdao/functions/domain/pay/lines.js';
import { linesPathOf } from '@gongdao/functions/domain/pay/runs.js';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { onSnapshot } from 'firebase/firestore';
import { AccountContext } from '../../src/hooks/useAccount.js';
import JobEditorScreen from '../../src/screens/employer/jobs/JobEditorScreen.js';
import PayrollLineScreen from '../../src/screens/employer/payroll/PayrollLineScreen.js';
import { copyStored } from '../../src/store/storedCopies.js';
import { renderInApp } from './support/renderInApp.js';

jest.mock('firebase/firestore', () => ({
    ...jest.requireActual('firebase/firestore'),
    onSnapshot: jest.fn(() => () => {}),
}));

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

const settle = (change) =>
    act(async () => {
        change();
        await jest.advanceTimersByTimeAsync(500);
    });

// `rows` is { collection: the one row of its stored list }.
const openFrom = async (rows, component, params) => {
    const { store } = await renderInApp(
        <AccountContext value={{ role: 'employer', profile: {} }}>
            <NavigationContainer>
                <Stack.Navigator>
                    <Stack.Screen name="Only" component={component} initialParams={params} />
                </Stack.Navigator>
            </NavigationContainer>
        </AccountContext>,
        { MapFrame: () => null },
    );
    for (const [path, row] of Object.entries(rows)) {
        await settle(() => store.dispatch(copyStored({ key: `${path} {}`, value: [row] })));
    }
};

const answerWith = (row) => {
    const [, , listener] = onSnapshot.mock.calls.findLast(([{ id }]) => id === row.id);
    return settle(() => listener({ id: row.id, metadata: {}, exists: () => true, data: () => row }));
};

test('the job editor starts from the server’s job, not from its stored row', async () => {
    const job = { id: 'job', status: 'open', payType: 'daily', payFen: 20_000, lat: 22.5, lng: 114 };
    await openFrom({ jobs: job }, JobEditorScreen, { jobId: job.id });

    await answerWith({ ...job, payFen: 33_300 });
    expect(screen.getByDisplayValue('333')).toBeOnTheScreen();
});

test('a draft line shows from its stored row, but takes no item until the server has answered', async () => {
    const period = { periodStart: '2027-03-01', periodEnd: '2027-03-01' };
    const run = { id: 'run', status: 'draft', employerId: 'boss', draftId: 'draft', ...period };
    const crew = { workerId: 'wang', workerName: 'Wang', terms: [], paidSpans: [], owedAdvances: [] };
    const line = { id: crew.workerId, ...draftLineOf(crew, [], period) };
    await openFrom({ payrollRuns: run, [linesPathOf(run)]: line }, PayrollLineScreen, {
        runId: run.id,
        workerId: crew.workerId,
    });
    const deduct = () => screen.getByRole('button', { name: /Deduct/i });

    expect(screen.getByText('Wang')).toBeOnTheScreen();
    expect(deduct()).toBeDisabled();
    await answerWith(line);
    expect(deduct()).toBeEnabled();
});
