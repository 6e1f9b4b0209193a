// Reads coordinates pasted from a map. Chinese maps shift theirs by hundreds of metres, so each is
// converted from its datum to WGS-84.
import gcoord from 'gcoord';
import { refuse } from '@gongdao/functions/domain/refusal.js';
import { tidyLine, toHalfWidth } from '@gongdao/functions/domain/text.js';

export const DATUMS = ['GCJ02', 'BD09', 'WGS84'];

// Decimal degrees, or degrees, minutes and seconds.
const ANGLE =
    /(\d+(?:\.\d+)?)(?:\s*[°度]\s*(\d+(?:\.\d+)?)\s*['′’分](?:\s*(\d+(?:\.\d+)?)\s*(?:["″”秒]|''))?)?/g;

const ELSEWHERE = /[-−]\s*\d|[南西][纬经]|(^|[^a-z])[SW]([^a-z]|$)/i;

const degreesOf = ([, degrees, minutes = 0, seconds = 0]) =>
    minutes < 60 && seconds < 60
        ? Number(degrees) + minutes / 60 + seconds / 3600
        : refuse('coordinates-unreadable');

const isInChina = ({ lat, lng }) => lat >= 3 && lat <= 54 && lng >= 73 && lng <= 136;

export const roundedPin = ({ lat, lng }) => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });

// Maps differ in which comes first, but all over China the longitude is the larger.
export const parseCoordinates = (typed) => {
    const text = tidyLine(toHalfWidth(typed)).replace(/。/g, '.') || refuse('required');
    const angles = Array.from(text.matchAll(ANGLE), degreesOf);
    if (angles.length !== 2) {
        refuse('coordinates-unreadable');
    }
    const place = { lat: Math.min(...angles), lng: Math.max(...angles) };
    return isInChina(place) && !ELSEWHERE.test(text) ? place : refuse('coordinates-abroad');
};

export const toWgs84 = ({ lat, lng }, datum) => {
    const [east, north] = gcoord.transform([lng, lat], gcoord[datum], gcoord.WGS84);
    return roundedPin({ lat: north, lng: east });
};
