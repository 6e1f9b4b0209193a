// The photos that a person or a company sent. Each can be turned and enlarged.
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, IconButton, Loaded } from '../../src/components/ui/index.js';
import { useValue } from '../../src/hooks/useValue.js';
import { useWords } from '../../src/hooks/useWords.js';
import { corner, gap, hue } from '../../src/theme/look.js';
import { verificationPhoto } from '../operator.service.js';

const Photo = (photo) => {
    const { t } = useWords();
    const [turns, setTurns] = useState(0);
    const [large, setLarge] = useState(false);
    const label = t(`office.photos.${photo.slot}`);
    return (
        <View style={[styles.photo, large && styles.large]}>
            <View style={styles.heading}>
                <AppText kind="label" style={styles.fill}>
                    {label}
                </AppText>
                <IconButton
                    icon="rotate-cw"
                    label={t('office.photos.turn')}
                    onPress={() => setTurns(turns + 1)}
                />
                <IconButton
                    icon={large ? 'zoom-out' : 'zoom-in'}
                    label={t(large ? 'office.photos.shrink' : 'office.photos.enlarge')}
                    onPress={() => setLarge(!large)}
                />
            </View>
            <Loaded read={useValue(verificationPhoto(photo))}>
                {(source) => (
                    <Image
                        source={source}
                        aria-label={label}
                        resizeMode="contain"
                        style={{
                            aspectRatio: large || turns % 2 ? 1 : 1.5,
                            transform: [{ rotate: `${90 * turns}deg` }],
                        }}
                    />
                )}
            </Loaded>
        </View>
    );
};

const Photos = ({ slots, ...submission }) => (
    <View style={styles.photos}>
        {slots.map((slot) => (
            <Photo key={slot} slot={slot} {...submission} />
        ))}
    </View>
);

const styles = StyleSheet.create({
    photos: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: gap.lg },
    photo: {
        flexGrow: 1,
        flexBasis: 280,
        maxWidth: 560,
        overflow: 'hidden',
        borderRadius: corner.lg,
        backgroundColor: hue.surface,
    },
    large: { flexBasis: '100%', maxWidth: '100%' },
    heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: gap.lg },
    fill: { flex: 1 },
});

export default Photos;
