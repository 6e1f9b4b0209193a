// A pad to sign on. After each stroke `onDrawn` gets the whole picture, as a PNG's data address.
import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

// The screen has buttons and a frame of its own.
const BARE_PAD = `
    .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
    .m-signature-pad--footer { display: none; }
`;

const SignaturePad = ({ ink, strokeWidth, onDrawn }) => {
    const pad = useRef(null);
    return (
        <SignatureCanvas
            ref={pad}
            penColor={ink}
            minWidth={strokeWidth / 3}
            maxWidth={strokeWidth}
            webStyle={BARE_PAD}
            onEnd={() => pad.current.readSignature()}
            onOK={onDrawn}
            // iOS reloads a web view that it has put away, and the pad comes back empty.
            onLoadEnd={() => onDrawn(null)}
        />
    );
};

export default SignaturePad;
