// The same map page in an iframe, given the bridge that a web view gives it.
import { useImperativeHandle, useRef } from 'react';

const LOOK = { width: '100%', height: '100%', border: 0 };

const MapFrame = ({ ref, label, movable, onLoad, onMessage }) => {
    const frame = useRef();
    const listener = useRef();
    listener.current = onMessage;
    useImperativeHandle(ref, () => ({
        postMessage: (text) => frame.current.contentWindow.postMessage(text),
    }));
    const bridge = () => {
        frame.current.contentWindow.ReactNativeWebView = { postMessage: (text) => listener.current(text) };
        onLoad();
    };
    return (
        <iframe
            ref={frame}
            title={label}
            src="/map/index.html"
            inert={!movable}
            onLoad={bridge}
            style={LOOK}
        />
    );
};

export default MapFrame;
