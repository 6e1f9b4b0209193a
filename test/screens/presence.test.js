import { act, renderHook } from '@testing-library/react-native';
import { OutsideContext } from '../../src/context/OutsideContext.js';
import { usePresence } from '../../src/screens/shared/call/usePresence.js';
import { joinInterview } from '../../src/services/interviews.service.js';

jest.mock('../../src/services/interviews.service.js', () => ({
    joinInterview: jest.fn(),
    leaveInterview: jest.fn(),
}));

test('a slow word of what is switched on in a call is not overtaken, and only the latest follows it', async () => {
    const outside = { backend: {} };
    const told = () => joinInterview.mock.calls.map(([{ microphone, camera }]) => [microphone, camera]);
    let answer;
    joinInterview.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    const { rerender } = renderHook((on) => usePresence('interview', on), {
        initialProps: { microphone: true, camera: true },
        wrapper: ({ children }) => <OutsideContext value={outside}>{children}</OutsideContext>,
    });
    await act(async () => {});
    await act(async () => rerender({ microphone: false, camera: true }));
    await act(async () => rerender({ microphone: false, camera: false }));
    expect(told()).toEqual([[true, true]]);
    await act(async () => answer());
    expect(told().slice(1)).toEqual([[false, false]]);
});
