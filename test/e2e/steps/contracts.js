// Issuing and signing a contract on the screens.

// 王工, as fractions of the pad.
const STROKES = [
    [0.12, 0.38, 0.42, 0.37],
    [0.15, 0.48, 0.4, 0.47],
    [0.27, 0.38, 0.28, 0.6],
    [0.08, 0.61, 0.47, 0.59],
    [0.58, 0.41, 0.86, 0.4],
    [0.72, 0.41, 0.71, 0.58],
    [0.53, 0.59, 0.92, 0.58],
];

export const contractFrame = (phone) =>
    phone.page.locator('iframe').filter({ visible: true }).last().contentFrame();

export const drawOnPad = async (phone, strokes = STROKES) => {
    const { page } = phone;
    const pad = page.getByLabel(phone.t('contracts.sign.pad'));
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    for (const [fromX, fromY, toX, toY] of strokes) {
        await page.mouse.move(x + fromX * width, y + fromY * height);
        await page.mouse.down();
        await page.mouse.move(x + toX * width, y + toY * height, { steps: 2 });
        await page.mouse.up();
    }
};

// From the Contract issue screen, as it is filled in. It ends on the screen before.
export const issueContract = async (phone) => {
    await phone.tap('contracts.issue.preview');
    await phone.tap('contracts.issue.send');
    await phone.sees('contracts.issue.done');
};

// In the Contracts list, newest first.
export const contractsThatAre = (phone, status) =>
    phone
        .text(`contracts.statuses.${status}`)
        .and(
            phone.page
                .getByTestId('list-row')
                .getByText(phone.t(`contracts.statuses.${status}`), { exact: true }),
        );

export const openContract = (phone, status) => contractsThatAre(phone, status).first().click();

// From any of the worker's tabs.
export const openOwnContract = async (phone, status = 'sent') => {
    await phone.tap('home.workTab');
    await phone.tap('home.menu.contracts');
    await openContract(phone, status);
};

// From the contract's own screen, to which it comes back.
export const signOpenContract = async (phone) => {
    await phone.tap('contracts.sign.open');
    await drawOnPad(phone);
    await phone.look('contract-signature-drawn');
    await phone.tap('contracts.sign.confirm');
    await phone.sees('contracts.readOnly');
};

// From any of the worker's tabs. It ends on the signed contract, two screens above the tabs.
export const signWaitingContract = async (phone) => {
    await openOwnContract(phone);
    await signOpenContract(phone);
};
