// The six boxes of a one-time code, which take typing, pasting and the system's autofill.
import { CODE, codeDigitsIn } from '@gongdao/functions/domain/identity/code.js';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { corner, gap, hue, lettering } from '../../theme/look.js';
import { Labelled } from '../form/index.js';

const CodeField = ({ label, hint, error, value = '', onChange, autoFocus = false }) => {
    const boxes = useRef(null);
    useLayoutEffect(() => boxes.current.setValue(value), [value]);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <OtpInput
                ref={boxes}
                numberOfDigits={CODE.digits}
                autoFocus={autoFocus}
                focusColor={error ? hue.bad : hue.accent}
                hideStick
                textProps={{ maxFontSizeMultiplier: 1.3 }}
                // The library's own limit would cut a pasted "042 917" short.
                textInputProps={{
                    'aria-label': label,
                    value,
                    maxLength: undefined,
                    onChangeText: (typed) => onChange(codeDigitsIn(typed, value)),
                }}
                theme={{
                    containerStyle: styles.boxes,
                    pinCodeContainerStyle: [styles.box, error && styles.faulty],
                    focusedPinCodeContainerStyle: styles.focused,
                    pinCodeTextStyle: lettering.headline,
                }}
            />
        </Labelled>
    );
};

const styles = StyleSheet.create({
    boxes: { gap: gap.sm },
    box: {
        flex: 1,
        height: 56,
        borderRadius: corner.md,
        borderColor: hue.outline,
        backgroundColor: hue.surface,
    },
    faulty: { borderColor: hue.bad },
    focused: { borderWidth: 2 },
});

export default CodeField;
