import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapFrame from '../../../src/device/MapFrame.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { MainBundleDir: '/Gongdao.app' } } }));

afterEach(() => jest.restoreAllMocks());

test.each([
    ['android', 'file:///android_asset/map/'],
    ['ios', 'file:///Gongdao.app/map/'],
])('on %s it loads the bundled page, and may read the tiles beside it', (system, folder) => {
    jest.replaceProperty(Platform, 'OS', system);
    render(<MapFrame label="Map" />);
    expect(screen.root.props).toMatchObject({
        source: { uri: `${folder}index.html` },
        allowingReadAccessToURL: folder,
    });
});

test('passes on what the page says, and is replaced when its process ends', () => {
    const [onMessage, ref] = [jest.fn(), jest.fn()];
    render(<MapFrame label="Map" ref={ref} onMessage={onMessage} />, { createNodeMock: () => 'web view' });
    fireEvent(screen.getByLabelText('Map'), 'message', { nativeEvent: { data: 'tap' } });
    fireEvent(screen.getByLabelText('Map'), 'renderProcessGone');
    expect(onMessage).toHaveBeenCalledWith('tap');
    expect(ref.mock.calls.map(([view]) => view)).toEqual(['web view', null, 'web view']);
});
