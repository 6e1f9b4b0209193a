// Places for sample data and tests.
import { EARTH_RADIUS_M } from '../../functions/domain/distance.js';

export const SHENZHEN = { lat: 22.5553, lng: 113.8831 };

// Rounding must not put someone who stands exactly on a circle outside it.
const JUST_SHORT = 1 - 1e-10;

export const metresNorthOf = ({ lat, lng }, metres) => ({
    lat: lat + ((metres * JUST_SHORT) / EARTH_RADIUS_M) * (180 / Math.PI),
    lng,
});
