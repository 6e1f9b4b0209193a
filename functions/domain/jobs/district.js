// The part of a job's address that a row has room for.
import { cityName } from './cities.js';

const PROVINCE = /^.{2,5}?(省|自治区)/;
const DISTRICT = /^[\u4e00-\u9fff]{1,7}?(区|县|市区?|旗|镇|街道)/;

// "广东省深圳市宝安区西乡街道…" gives "宝安区". An address that names no district stays whole.
export const districtOf = ({ address, city }) => {
    const ownCity = new RegExp(`^${cityName(city, 'zh')}(市|地区)?`);
    const local = address.replace(/\s/g, '').replace(PROVINCE, '').replace(ownCity, '');
    return DISTRICT.exec(local)?.[0] ?? address;
};
