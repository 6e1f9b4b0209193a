// The cities that a job or a seeker can be in.
import { CITY_TABLE } from './cityTable.js';

// "xi-an" is written Xi'an, and "lv-liang" Lüliang.
const inLatin = (pinyin) =>
    pinyin
        .replace(/-(?=[aeo])/g, "'")
        .replace(/-/g, '')
        .replace('v', 'ü')
        .replace(/^./, (first) => first.toUpperCase());

// Keyboards give ü as v, and people also type it as u.
const plainly = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\s'’-]/g, '')
        .replace(/v/g, 'u');

export const CITIES = CITY_TABLE.split(',')
    .map((entry) => {
        const [code, zh, pinyin] = entry.trim().split(' ');
        return { code, zh, pinyin };
    })
    .sort((one, other) => (one.pinyin < other.pinyin ? -1 : Number(one.pinyin > other.pinyin)));

const SHARED_PINYIN = new Set(
    CITIES.map(({ pinyin }) => pinyin).filter((pinyin, index, all) => pinyin === all[index - 1]),
);

const BY_CODE = new Map(CITIES.map((city) => [city.code, city]));

export const isCity = (code) => BY_CODE.has(code);

// Some cities share their pinyin, as 苏州 and 宿州 do, and keep their characters beside it.
export const cityName = (code, language) => {
    const city = BY_CODE.get(code);
    if (!city || language === 'zh') {
        return city?.zh ?? '';
    }
    return SHARED_PINYIN.has(city.pinyin) ? `${inLatin(city.pinyin)} (${city.zh})` : inLatin(city.pinyin);
};

// Finds 深圳 by "深", "广东省深圳市", "Shen zh" or "sz".
export const citiesMatching = (typed) => {
    const text = plainly(typed);
    const initialsOfName = (pinyin) => pinyin.replace(/(\w)\w*-?/g, '$1');
    return CITIES.filter(
        ({ zh, pinyin }) =>
            zh.includes(text) ||
            text.includes(zh.replace(/(..)[州盟县]$/, '$1')) ||
            plainly(`${pinyin}shi`).startsWith(text) ||
            initialsOfName(pinyin).startsWith(text),
    );
};
