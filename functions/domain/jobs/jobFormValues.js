// What the job editor starts from: a `model` job to edit or copy, or else the usual values.
import { CITIES } from './cities.js';
import { NO_OPTIONS } from './options.js';
import { isOver } from './places.js';

const USUAL = { payType: 'daily', shiftStart: '08:00', shiftEnd: '17:00', flexible: false, ...NO_OPTIONS };

const cityIn = (address) => CITIES.find(({ zh }) => address?.includes(`${zh}市`))?.code;

export const jobFormValues = ({ model, employer, today }) => ({
    ...(model
        ? { ...model, pin: { lat: model.lat, lng: model.lng } }
        : { ...USUAL, city: cityIn(employer?.address) }),
    ...(model && isOver(model, today) && { firstDate: null, lastDate: null }),
    status: 'open',
});
