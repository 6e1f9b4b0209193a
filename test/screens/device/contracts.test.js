import { fireEvent, render, screen } from '@testing-library/react-native';
import DocumentFrame from '../../../src/device/DocumentFrame.js';
import SignaturePad from '../../../src/device/SignaturePad.js';

const mockInject = jest.fn();

// Only the native web view is stood in for; the signature library's own code runs.
jest.mock('react-native-webview', () => {
    const { useImperativeHandle } = require('react');
    const { View } = require('react-native');
    const WebView = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
        return <View testID="web" {...props} />;
    };
    return { WebView };
});

const postMessage = (data) => fireEvent(screen.getByTestId('web'), 'message', { nativeEvent: { data } });

test('the pad hands over its picture after each stroke, does not scroll, and is empty after a reload', () => {
    const onDrawn = jest.fn();
    render(<SignaturePad ink="#101828" strokeWidth={4} onDrawn={onDrawn} />);
    expect(screen.getByTestId('web').props).toMatchObject({ scrollEnabled: false, bounces: false });
    postMessage('END');
    expect(mockInject).toHaveBeenCalledWith(expect.stringContaining('readSignature()'));
    postMessage('data:image/png;base64,AAAA');
    fireEvent(screen.getByTestId('web'), 'loadEnd');
    expect(onDrawn.mock.calls).toEqual([['data:image/png;base64,AAAA'], [null]]);
});

test('the document frame reports its page’s height, and again when its width changes', () => {
    const onHeight = jest.fn();
    render(<DocumentFrame html="<p>合同</p>" onHeight={onHeight} />);
    const { source, injectedJavaScript } = screen.getByTestId('web').props;
    const page = Object.assign(new EventTarget(), { ReactNativeWebView: { postMessage } });
    const body = { offsetHeight: 1800 };
    new Function('window', 'document', injectedJavaScript)(page, { body });
    body.offsetHeight = 950;
    page.dispatchEvent(new Event('resize'));
    expect(source).toEqual({ html: '<p>合同</p>' });
    expect(onHeight.mock.calls).toEqual([[1800], [950]]);
});
