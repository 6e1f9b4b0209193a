// How far the worker is from the site, in figures and on the map. Until they are found, the sites alone.
import MapView from '../../../components/map/MapView.js';
import { BigFigure, Section, StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

// Distance is compared unrounded, so 100.3 m must not read as the 100 m that is allowed.
const shownDistance = ({ inside, distanceM, site }) =>
    inside ? distanceM : Math.max(distanceM, site.radiusM + 1);

// There, a label on the map would hide the pin.
const isByThePin = ({ distanceM, site }) => distanceM < site.radiusM / 2;

const DistanceCard = ({ circles, place, position }) => {
    const { t, format } = useWords();
    if (circles.length === 0) {
        return null;
    }
    const { name, radiusM } = place?.site ?? circles[0];
    const tone = place?.inside ? 'good' : 'bad';
    const distance = place && format.distance(shownDistance(place));
    return (
        <Section padded>
            <BigFigure
                label={
                    place || circles.length === 1 ? t('checkIn.distanceTo', { name }) : t('checkIn.distance')
                }
                value={distance}
            >
                {place ? (
                    <StatusDot
                        tone={tone}
                        label={t(place.inside ? 'checkIn.inside' : 'checkIn.outside', { radiusM })}
                    />
                ) : (
                    <StatusDot tone="quiet" label={t('checkIn.notLocated')} />
                )}
            </BigFigure>
            <MapView
                height={200}
                places={place ? [place.site] : circles}
                worker={place && { ...position, tone, label: isByThePin(place) ? undefined : distance }}
            />
        </Section>
    );
};

export default DistanceCard;
