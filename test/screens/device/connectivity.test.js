import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../../src/device/connectivity.js';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('asks no Google address, and counts a network that cannot reach one as a network', () => {
    const onChange = jest.fn();
    connectivity.watch(onChange);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

    const [report] = NetInfo.addEventListener.mock.lastCall;
    [true, null, false].forEach((isConnected) => report({ isConnected, isInternetReachable: false }));
    expect(onChange.mock.calls).toEqual([[true], [true], [false]]);
});
