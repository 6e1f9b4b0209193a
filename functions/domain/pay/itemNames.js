// The names of additions and deductions, which read the same on the screens and on paper.
export const ITEM_NAMES = {
    zh: {
        overtime: '加班费',
        allowance: '补贴',
        bonus: '奖金',
        mend: '补差',
        tax: '个税',
        insurance: '社保',
        board: '食宿',
        absence: '缺勤',
        overpaid: '多发扣回',
        other: '其他',
    },
    en: {
        overtime: 'Overtime',
        allowance: 'Allowance',
        bonus: 'Bonus',
        mend: 'Underpaid day',
        tax: 'Income tax',
        insurance: 'Social insurance',
        board: 'Food and lodging',
        absence: 'Absence',
        overpaid: 'Overpaid',
        other: 'Other',
    },
};
