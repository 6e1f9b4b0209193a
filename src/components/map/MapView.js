// A map that lies still, so that the page scrolls over it, and opens large when tapped. It shows one
// `pin` with its `label`, or the `places` and `worker` of MapCanvas.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords.js';
import { corner, gap, hue } from '../../theme/look.js';
import { BottomDialog, Icon } from '../ui/index.js';
import MapCanvas from './MapCanvas.js';

const MapView = ({
    pin,
    label,
    places = [{ lat: pin.lat, lng: pin.lng, name: label }],
    worker,
    height = 180,
}) => {
    const { t } = useWords();
    const screen = useSafeAreaFrame();
    const [open, setOpen] = useState(false);
    return (
        <View>
            <View aria-hidden>
                <MapCanvas places={places} worker={worker} height={height} />
            </View>
            <TouchableRipple
                role="button"
                aria-label={t('sites.map.enlarge')}
                borderless
                onPress={() => setOpen(true)}
                style={styles.cover}
            >
                <View style={styles.badge}>
                    <Icon name="maximize-2" size={16} />
                </View>
            </TouchableRipple>
            <BottomDialog open={open} onClose={() => setOpen(false)} title={t('sites.map.title')}>
                <MapCanvas movable places={places} worker={worker} height={0.65 * screen.height} />
            </BottomDialog>
        </View>
    );
};

const styles = StyleSheet.create({
    cover: { position: 'absolute', width: '100%', height: '100%', borderRadius: corner.lg },
    badge: {
        alignSelf: 'flex-start',
        margin: gap.sm,
        padding: gap.sm,
        borderRadius: corner.sm,
        backgroundColor: hue.surface,
    },
});

export default MapView;
