// The one way to make a spreadsheet. A sheet is { name, rows, columns, totalLabel }, and a column
// { header, width, kind, of: row => value }, where the kind is 'text' (the default), 'count', 'hours' (from
// milliseconds) or 'yuan' (from fen). With a `totalLabel`, a last row sums the columns of numbers.
import { HOUR_MS } from '../../domain/dates.js';
import { plainYuan } from '../../domain/money.js';
import { sumOf } from '../../domain/numbers.js';
import { refuse } from '../../domain/refusal.js';
import { pagesOf } from '../core/documents.js';

const PAGE_ROWS = 500;

const CELLS = {
    // Marked as text, so that "=1+1" or a 21-digit reference stays as it is even when its cell is edited.
    text: (text) => ({ type: String, value: text, format: '@' }),
    count: (count) => count,
    hours: (ms) => ({ type: Number, value: ms / HOUR_MS, format: '0.00' }),
    yuan: (fen) => ({ type: Number, value: Number(plainYuan(fen)), format: '#,##0.00' }),
};

const cellOf = ({ kind = 'text' }, value) => (value == null || value === '' ? null : CELLS[kind](value));

const totalsOf = ({ rows, columns, totalLabel }) => [
    { value: totalLabel, fontWeight: 'bold' },
    ...columns.slice(1).map((column) =>
        column.kind
            ? cellOf(
                  column,
                  sumOf(rows, (row) => column.of(row) ?? 0),
              )
            : null,
    ),
];

const laidOut = (sheet) => ({
    sheet: sheet.name,
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    columns: sheet.columns.map(({ width = 14 }) => ({ width })),
    data: [
        sheet.columns.map(({ header }) => ({
            value: header,
            fontWeight: 'bold',
            backgroundColor: '#EEF2FF',
            wrap: true,
        })),
        ...sheet.rows.map((row) => sheet.columns.map((column) => cellOf(column, column.of(row)))),
        ...(sheet.totalLabel ? [totalsOf(sheet)] : []),
    ],
});

export const spreadsheetOf = async (sheets) => {
    const { default: writeExcelFile } = await import('write-excel-file/node');
    return { type: 'xlsx', body: await writeExcelFile(sheets.map(laidOut)).toBuffer() };
};

// All that a query finds, each made small by `slim`, in the order of the workers' names in pinyin.
export const rowsToExport = async (query, { max, slim }) => {
    const { count } = (
        await query
            .limit(max + 1)
            .count()
            .get()
    ).data();
    if (count === 0) {
        refuse('nothing-to-export');
    }
    if (count > max) {
        refuse('export-too-large', { max });
    }
    const rows = [];
    for await (const page of pagesOf(query, PAGE_ROWS)) {
        rows.push(...page.map(slim));
    }
    const { compare } = new Intl.Collator('zh');
    return rows.sort((one, other) => compare(one.workerName, other.workerName));
};
