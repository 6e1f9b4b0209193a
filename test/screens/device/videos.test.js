import { fireEvent, render, screen } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import VideoPlayer from '../../../src/device/VideoPlayer.js';
import { videos } from '../../../src/device/videos.js';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: jest.fn() },
    fs: {
        dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
        ...Object.fromEntries(
            ['exists', 'stat', 'mkdir', 'slice', 'appendFile', 'unlink'].map((name) => [name, jest.fn()]),
        ),
    },
}));

const { fs } = BlobUtil;

const onDisk = (sizes) => {
    fs.exists.mockImplementation(async (path) => path in sizes);
    fs.stat.mockImplementation(async (path) => ({ size: sizes[path] }));
};

test('a picked video is measured on the disk, and sliced by its decoded path', async () => {
    const uri = encodeURI('file:///tmp/安全 课.mov');
    onDisk({ '/tmp/安全 课.mov': 5000 });
    launchImageLibrary
        .mockResolvedValueOnce({ assets: [{ uri }] })
        .mockResolvedValueOnce({ didCancel: true });
    expect([await videos.pick(), await videos.pick()]).toEqual([{ uri, size: 5000 }, null]);
    expect(await videos.slice({ uri }, { start: 10, end: 20, name: 'part' })).toEqual({
        uri: 'file:///cache/part',
    });
    expect(fs.slice).toHaveBeenCalledWith('/tmp/安全 课.mov', '/cache/part', 10, 20);
});

test('a download grows from file to file, in its user’s lasting folder, outside backups', async () => {
    onDisk({});
    await videos.appendKept('wang', 'one', { uri: 'file:///cache/part' });
    expect(fs.appendFile).toHaveBeenCalledWith('/documents/lessons/wang/one.mp4', '/cache/part', 'uri');
    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/lessons/wang');
    onDisk({ '/documents/lessons/wang/one.mp4': 10 });
    expect([await videos.keptSize('wang', 'one'), await videos.keptSize('li', 'one')]).toEqual([10, 0]);
});

test('the native player starts in milliseconds, and its events become reports', () => {
    const onReport = jest.fn();
    render(<VideoPlayer uri="file:///one.mp4" startS={300} label="安全帽" onReport={onReport} />);
    const player = screen.getByLabelText('安全帽');
    expect(player.props.src).toMatchObject({ uri: 'file:///one.mp4', startPosition: 300_000 });
    fireEvent(player, 'videoProgress', { nativeEvent: { currentTime: 0 } });
    fireEvent(player, 'videoPlaybackStateChanged', { nativeEvent: { isPlaying: true } });
    fireEvent(player, 'videoProgress', { nativeEvent: { currentTime: 300.5 } });
    expect(onReport.mock.calls.flat()).toEqual([
        { positionS: 0, playing: false },
        { positionS: 300.5, playing: true },
    ]);
});
