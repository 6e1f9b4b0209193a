// Topping up, paying wages and reading a payslip, on the screens.

export const rowWith = (phone, ...words) =>
    phone.page.getByTestId('list-row').filter({ has: phone.text(...words) });

// From the Top-up screen with its amount filled in, to the screen before it.
export const payTopUp = async (phone) => {
    const [checkout] = await Promise.all([
        phone.page.context().waitForEvent('page'),
        phone.tap('wallet.topUp.pay'),
    ]);
    await phone.sees('wallet.topUp.pending.title');
    await phone.look('top-up-waiting');
    await checkout.getByRole('button').click();
    await checkout.getByRole('status').waitFor();
    await checkout.close();
    await phone.sees('wallet.topUp.paid.title');
    await phone.look('top-up-done');
    await phone.tap('common.done');
};

// From the Dashboard and back. `yuan` is as typed.
export const topUp = async (phone, yuan) => {
    await phone.tap('home.menu.wallet');
    await phone.tap('wallet.topUp.title');
    await phone.type('wallet.amount', yuan);
    await phone.look('top-up');
    await payTopUp(phone);
    await phone.sees('wallet.entries.top-up');
    await phone.back();
};

// From the Dashboard to a draft: for everyone and the month so far, unless `choose` taps otherwise.
export const draftPayroll = async (phone, choose) => {
    await phone.tap('home.menu.payroll');
    await phone.tap('payroll.runs.start');
    await choose?.();
    await phone.tap('payroll.setup.draft');
    await phone.sees('payroll.draft.pay');
};

export const confirmDraft = async (phone, totalFen) => {
    await phone.tap('payroll.draft.pay');
    await phone.tap('payroll.confirm.pay', { fen: totalFen });
};

// From the Dashboard to the paid run, two screens above it.
export const runPayroll = async (phone, totalFen) => {
    await draftPayroll(phone);
    await confirmDraft(phone, totalFen);
    await phone.sees('payroll.statuses.run.paid');
};

// From any of the worker's tabs to their latest payslip.
export const openPayslip = async (phone) => {
    await phone.tap('wallet.title');
    await phone.tap('wallet.views.payslips.name');
    await rowWith(phone, 'payroll.statuses.payout.paid').first().click();
    await phone.sees('payroll.earnings');
};
