// The map page, showing:
//   places  [{ lat, lng, name, radiusM }], each a pin, with its circle if it has a radius
//   worker  { lat, lng, accuracyM, label, tone }, joined by a line to the first place
//   near    where to look while there is no place
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { corner, hue } from '../../theme/look.js';

const MapCanvas = ({ places, worker, near, movable = false, height, onTap }) => {
    const { MapFrame } = useDevice();
    const { t, language } = useWords();
    const frame = useRef();
    const [loads, setLoads] = useState(0);
    const words = { zoomIn: t('sites.map.zoomIn'), zoomOut: t('sites.map.zoomOut') };
    const scene = JSON.stringify({ language, words, movable, places, worker, near });

    useEffect(() => {
        if (loads > 0) {
            frame.current.postMessage(scene);
        }
    }, [loads, scene]);

    return (
        <View style={[styles.canvas, { height }]}>
            <MapFrame
                key={language}
                ref={frame}
                label={t('sites.map.title')}
                movable={movable}
                onLoad={() => setLoads((count) => count + 1)}
                onMessage={(text) => onTap?.(JSON.parse(text))}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    canvas: {
        borderRadius: corner.lg,
        borderWidth: 1,
        borderColor: hue.line,
        backgroundColor: hue.page,
        overflow: 'hidden',
    },
});

export default MapCanvas;
