// A canvas to sign on, with a mouse or a finger.
import { useLayoutEffect, useRef } from 'react';

const LOOK = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

const SignaturePad = ({ label, ink, strokeWidth, onDrawn }) => {
    const canvas = useRef(null);
    useLayoutEffect(() => {
        const { clientWidth, clientHeight } = canvas.current;
        Object.assign(canvas.current, { width: 2 * clientWidth, height: 2 * clientHeight });
    }, []);

    const draw = ({ target, pointerId, nativeEvent: { offsetX, offsetY } }) => {
        if (target.hasPointerCapture(pointerId)) {
            const pen = target.getContext('2d');
            pen.lineTo(
                (offsetX * target.width) / target.clientWidth,
                (offsetY * target.height) / target.clientHeight,
            );
            pen.stroke();
        }
    };
    const begin = (event) => {
        const stroke = { strokeStyle: ink, lineWidth: 2 * strokeWidth, lineCap: 'round', lineJoin: 'round' };
        Object.assign(event.target.getContext('2d'), stroke).beginPath();
        event.target.setPointerCapture(event.pointerId);
        draw(event);
    };
    return (
        <canvas
            ref={canvas}
            role="img"
            aria-label={label}
            onPointerDown={begin}
            onPointerMove={draw}
            onPointerUp={({ target }) => onDrawn(target.toDataURL())}
            style={LOOK}
        />
    );
};

export default SignaturePad;
