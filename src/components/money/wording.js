// Phrases that several money screens build from the same facts.
export const periodText = ({ periodStart, periodEnd }, format) => format.period([periodStart, periodEnd]);

// Hours, days or pieces.
export const quantityText = (payType, count, t) => t(`payroll.quantities.${payType}`, { count });

export const accountText = ({ channel, ending }, t) => t('wallet.account.masked', { channel, ending });
