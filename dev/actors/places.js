// Places for sample data and tests.
import { EARTH_RADIUS_M } from '../../functions/domain/distance.js';

export const SHENZHEN = { lat: 22.5553, lng: 113.8831 };

export const metresNorthOf = ({ lat, lng }, metres) => ({
    lat: lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI),
    lng,
});
