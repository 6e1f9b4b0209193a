// A page in a sandboxed iframe, which reports its height.
import { useEffect, useRef } from 'react';

const REPORT_HEIGHT = `<script>
    new ResizeObserver(() => parent.postMessage(document.body.offsetHeight, '*')).observe(document.body);
    parent.postMessage(document.body.offsetHeight, '*');
</script>`;
const LOOK = { width: '100%', height: '100%', border: 0 };

const DocumentFrame = ({ html, label, onHeight }) => {
    const frame = useRef(null);
    useEffect(() => {
        const hear = ({ source, data }) => source === frame.current?.contentWindow && onHeight(data);
        window.addEventListener('message', hear);
        return () => window.removeEventListener('message', hear);
    }, [onHeight]);
    return (
        <iframe
            ref={frame}
            title={label}
            sandbox="allow-scripts"
            srcDoc={html + REPORT_HEIGHT}
            style={LOOK}
        />
    );
};

export default DocumentFrame;
