// Drawn photos of an ID card and a business licence, each marked as a specimen, for the operator to check.
import sharp from 'sharp';

const text = (x, y, size, words, more = '') =>
    `<text x="${x}" y="${y}" font-size="${size}" ${more}>${words}</text>`;

const field = (x, y, label, value, indent = 100) =>
    text(x, y, 24, label, 'fill="#3b7ea1"') + text(x + indent, y, 29, value);

const waves = (colour) =>
    Array.from(
        { length: 22 },
        (_, line) =>
            `<path d="M0 ${30 + 23 * line}q53-26 107 0${'t107 0'.repeat(7)}" fill="none" stroke="${colour}"/>`,
    ).join('');

// A paper of 856 by 540, a little askew on a table.
const photo = ({ ground, pattern, tilt }, ...content) =>
    sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="680" font-family="Noto Sans CJK SC, PingFang SC, Microsoft YaHei, sans-serif">
            <rect width="1000" height="680" fill="#7d6650"/>
            <g transform="translate(72 70) rotate(${tilt} 428 270)" fill="#1d2433">
                <rect x="5" y="8" width="856" height="540" rx="28" opacity=".3"/>
                <rect width="856" height="540" rx="28" fill="${ground}"/>
                ${waves(pattern)}${content.join('')}
                ${text(428, 300, 84, '样张 SPECIMEN', 'text-anchor="middle" font-weight="700" fill="#b42318" opacity=".16" transform="rotate(-16 428 270)"')}
            </g></svg>`),
    )
        .jpeg()
        .toBuffer();

const CARD = { ground: '#e9f2f6', pattern: '#cfe0ea' };

const PORTRAIT = `<g transform="translate(600 60)">
    <rect width="206" height="264" fill="#f7fafc"/>
    <path d="M8 264q4-66 70-78h50q66 12 70 78z" fill="#34435c"/>
    <rect x="83" y="150" width="40" height="50" rx="18" fill="#d9a981"/>
    <ellipse cx="103" cy="108" rx="50" ry="62" fill="#e8bc96"/>
    <path d="M50 108q-8-74 53-74t53 74q-8-34-26-40-36 12-62 8-12 10-18 32z" fill="#22201f"/>
    <path d="M76 108h14M116 108h14M90 144q13 6 26 0" fill="none" stroke="#4a3428" stroke-width="4" stroke-linecap="round"/></g>`;

const seal = (x, y) =>
    `<g fill="none" stroke="#c8372d"><circle cx="${x}" cy="${y}" r="62" stroke-width="6"/><circle cx="${x}" cy="${y}" r="46"/></g>${text(x, y + 16, 44, '样', 'text-anchor="middle" fill="#c8372d"')}`;

const front = ({ name, idNumber }) =>
    photo(
        { ...CARD, tilt: -1.5 },
        PORTRAIT,
        field(56, 106, '姓名', name),
        field(
            56,
            186,
            '出生',
            idNumber.replace(
                /^.{6}(.{4})(..)(..).*/,
                (_, year, month, day) => `${year} 年 ${Number(month)} 月 ${Number(day)} 日`,
            ),
        ),
        field(56, 266, '住址', '广东省深圳市示例路1号'),
        field(56, 470, '公民身份号码', ''),
        text(240, 472, 40, idNumber, 'letter-spacing="6" font-weight="600"'),
    );

const back = () =>
    photo(
        { ...CARD, tilt: 1 },
        seal(130, 130),
        text(260, 160, 76, '居民身份证', 'letter-spacing="22" font-weight="700"'),
        field(200, 400, '签发机关', '示例市公安局', 140),
        field(200, 470, '有效期限', '2020.05.18 - 2040.05.18', 140),
    );

const licence = ({ name, companyName, address, creditCode }) =>
    photo(
        { ground: '#fbf6e6', pattern: '#efe4c2', tilt: -0.8 },
        '<rect x="22" y="22" width="812" height="496" rx="10" fill="none" stroke="#c2a04c" stroke-width="4"/>',
        text(
            440,
            124,
            64,
            '营业执照',
            'text-anchor="middle" letter-spacing="24" font-weight="700" fill="#9a7420"',
        ),
        ...Object.entries({
            统一社会信用代码: creditCode,
            名称: companyName,
            法定代表人: name,
            住所: address,
        }).map(([label, value], row) => field(60, 206 + 58 * row, label, value, 220)),
        seal(740, 446),
    );

// What the actors take as `photos`.
export const specimensOf = async (person) => ({
    front: await front(person),
    back: await back(),
    licence: person.companyName && (await licence(person)),
});
