// A payslip or draft line keeps its earnings as one text, `trace`: a month of shifts as nested maps
// would be hundreds of fields to store, send and decode.
const SHARED = ['date', 'quantity', 'amountFen', 'ids'];

// Payslips are kept for good, so columns may be added at the end and never moved.
const COLUMNS = {
    hourly: [...SHARED, 'inAt', 'outAt', 'suspect'],
    daily: SHARED,
    piece: SHARED,
    monthly: [...SHARED, 'lastDate', 'monthDays'],
};

const withWork = (earnings, convert) =>
    earnings.map((earning) => ({
        ...earning,
        work: earning.work.map((item) => convert(item, COLUMNS[earning.payType])),
    }));

export const traceOf = (earnings) =>
    JSON.stringify(withWork(earnings, (item, columns) => columns.map((column) => item[column])));

const itemFrom = (row, columns) => {
    const item = {};
    columns.forEach((column, index) => {
        item[column] = row[index];
    });
    return item;
};

export const earningsIn = ({ trace }) => withWork(JSON.parse(trace), itemFrom);
