// Taps a paper's button, and resolves to the bytes that reach the share sheet.
import fs from 'node:fs/promises';

export const savePaper = async (phone, paper) => {
    const [download] = await Promise.all([
        phone.page.waitForEvent('download'),
        phone.tap(`contracts.paper.${paper}.save`),
    ]);
    return fs.readFile(await download.path());
};
