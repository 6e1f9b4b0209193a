// A web view that shows a page whole and reports its height, so that the screen around it does the scrolling.
import { WebView } from 'react-native-webview';

const REPORT_HEIGHT = `
    var report = function () { window.ReactNativeWebView.postMessage(String(document.body.offsetHeight)); };
    window.addEventListener('resize', report);
    report();
    true;
`;

const DocumentFrame = ({ html, onHeight }) => (
    <WebView
        source={{ html }}
        originWhitelist={['*']}
        injectedJavaScript={REPORT_HEIGHT}
        onMessage={({ nativeEvent }) => onHeight(Number(nativeEvent.data))}
        // The page has the system's text size in it already.
        textZoom={100}
        dataDetectorTypes={['none']}
        scrollEnabled={false}
        overScrollMode="never"
    />
);

export default DocumentFrame;
