// Where a map opens for a city code such as "440300". The centres are GeoNames' (CC BY 4.0).
import CENTRES from './cityCentres.json';

export const cityCentre = (code) => {
    const centre = CENTRES[code?.slice(0, 4)];
    return centre && { lat: centre[0], lng: centre[1] };
};
