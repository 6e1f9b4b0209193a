// Workers of one employer who share a legal name are known there by the end of their mobile number too,
// as in "王建国 (8001)".
const DIGITS = 4;

// Every such form of a legal name sorts from the name itself to before this.
export const pastNamesakesOf = (legalName) => `${legalName} )`;

export const legalNameIn = (crewName) => crewName.replace(/ \([\d-]+\)$/, '');

// `taken` holds the names of the others. Two numbers can end alike, and a deleted account has none.
export const nameApart = (legalName, phone, taken, place = 1) => {
    const tag = [phone?.slice(-DIGITS), (place > 1 || !phone) && place].filter(Boolean).join('-');
    const name = `${legalName} (${tag})`;
    return taken.includes(name) ? nameApart(legalName, phone, taken, place + 1) : name;
};
