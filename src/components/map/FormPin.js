// A form's field for a place, { lat, lng }: tapped on the map, read from the phone or pasted.
// `near` is where the map opens, and `radiusM` draws a circle around the pin.
import { isPin } from '@gongdao/functions/domain/schemas/sites.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { roundedPin } from '../../utils/coordinates.js';
import { Labelled, useFormField } from '../form/index.js';
import { Button, ButtonBar, Callout } from '../ui/index.js';
import CoordinatesDialog from './CoordinatesDialog.js';
import MapCanvas from './MapCanvas.js';
import MyPositionButton from './MyPositionButton.js';

const ROUGH_M = 50;

const FormPin = ({ name, label, near, radiusM }) => {
    const { t } = useWords();
    const { value, error, onChange } = useFormField(name);
    const [pasting, setPasting] = useState(false);
    const [accuracyM, setAccuracy] = useState();
    const pin = isPin(value) ? roundedPin(value) : null;
    const drop = (place) => {
        setAccuracy(place.accuracyM);
        onChange(roundedPin(place));
    };
    return (
        <View style={styles.field}>
            <Labelled
                label={label}
                error={error}
                hint={pin ? t('sites.pin.at', { replace: pin }) : t('sites.pin.hint')}
            >
                <MapCanvas
                    movable
                    places={pin ? [{ ...pin, radiusM }] : []}
                    near={near}
                    height={240}
                    onTap={drop}
                />
            </Labelled>
            {accuracyM > ROUGH_M ? (
                <Callout tone="wait" message={t('sites.pin.rough', { accuracyM })} />
            ) : null}
            <ButtonBar>
                <MyPositionButton onFound={drop} />
                <Button kind="outlined" label={t('sites.pin.paste')} onPress={() => setPasting(true)} />
            </ButtonBar>
            <CoordinatesDialog open={pasting} onClose={() => setPasting(false)} onFound={drop} />
        </View>
    );
};

const styles = StyleSheet.create({ field: { gap: gap.sm } });

export default FormPin;
