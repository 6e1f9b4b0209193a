// A photo from the 'camera' or the 'library': { uri, size }, or null when the person backs out.
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

export const photos = {
    // With a quality below 1 both platforms encode the pixels afresh, which turns HEIC into JPEG
    // and keeps no metadata but the orientation.
    async pick(source, { longestPx, quality }) {
        const launch = source === 'camera' ? launchCamera : launchImageLibrary;
        const { assets, didCancel, errorCode, errorMessage } = await launch({
            mediaType: 'photo',
            maxWidth: longestPx,
            maxHeight: longestPx,
            quality,
            assetRepresentationMode: 'compatible',
        });
        if (errorCode) {
            throw new Error(errorMessage ?? errorCode);
        }
        return didCancel ? null : { uri: assets[0].uri, size: assets[0].fileSize };
    },
};
