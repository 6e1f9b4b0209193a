// The map page of the app's bundle, in a web view. `ref` gets postMessage(text).
import { useState } from 'react';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';

const folderUrl = () =>
    Platform.OS === 'android'
        ? 'file:///android_asset/map/'
        : `file://${BlobUtil.fs.dirs.MainBundleDir}/map/`;

const MapFrame = ({ ref, label, movable, onLoad, onMessage }) => {
    // A phone short of memory ends the web view's process, and only a new web view draws again.
    const [lives, setLives] = useState(0);
    const revive = () => setLives(lives + 1);
    return (
        <WebView
            key={lives}
            ref={ref}
            aria-label={label}
            source={{ uri: `${folderUrl()}index.html` }}
            originWhitelist={['file://*']}
            allowingReadAccessToURL={folderUrl()}
            scrollEnabled={false}
            nestedScrollEnabled={movable}
            setBuiltInZoomControls={false}
            onLoad={onLoad}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onRenderProcessGone={revive}
            onContentProcessDidTerminate={revive}
        />
    );
};

export default MapFrame;
