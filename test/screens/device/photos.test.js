import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from '../../../src/device/photos.js';
import { pickPhoto } from '../../../src/services/verification.service.js';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const pick = (source, answer = 'granted') =>
    pickPhoto(source, { device: { photos, permissions: { request: async () => answer } } });

test('asks the picker for a smaller, newly encoded photo', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///cache/a.jpg', fileSize: 400_000 }] });
    expect(await pick('camera')).toEqual({ uri: 'file:///cache/a.jpg', size: 400_000 });
    expect(launchCamera.mock.lastCall[0]).toMatchObject({ maxWidth: 2000, maxHeight: 2000, quality: 0.8 });
});

test('the album works when the camera is blocked', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/b.jpg', fileSize: 1 }] });
    await expect(pick('camera', 'blocked')).rejects.toMatchObject({ reason: 'photo-camera-denied' });
    expect(await pick('library', 'blocked')).toMatchObject({ uri: 'file:///cache/b.jpg' });
});

test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'photo-camera-failed'],
    [{ assets: [{ uri: 'file:///cache/c.png', fileSize: 6_000_000 }] }, 'photo-too-large'],
])('the answer %j is %s', async (answer, reason) => {
    launchCamera.mockResolvedValue(answer);
    await expect(pick('camera')).rejects.toMatchObject({ reason });
});
