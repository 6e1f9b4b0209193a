// The mails that operators get, each in its reader's language.
const listed = (counts, names) =>
    Object.keys(names)
        .filter((queue) => counts[queue] > 0)
        .map((queue) => `${names[queue]}${counts[queue]}`)
        .join('\n');

// Each gives [subject, text].
const MAILS = {
    zh: {
        passcode: ({ passcode, minutes }) => [
            '工道运营后台登录口令',
            `你的登录口令：${passcode}\n\n${minutes} 分钟内有效，只能用一次，请勿告诉他人。如果不是你本人操作，忽略这封邮件即可。`,
        ],
        waiting: ({ counts, total }) => [
            `工道：有 ${total} 项待处理`,
            listed(counts, {
                person: '实名认证：',
                company: '企业认证：',
                disputes: '申诉与举报：',
                payouts: '未到账款项：',
            }),
        ],
        mismatch: ({ date, findingCount }) => [
            `工道：${date} 对账不平`,
            `有 ${findingCount} 家企业的钱包与账本或支付机构的记录不一致。请尽快在“每日对账”中查看。`,
        ],
    },
    en: {
        passcode: ({ passcode, minutes }) => [
            'Your passcode for the Gongdao back office',
            `Your passcode: ${passcode}\n\nIt works once, within ${minutes} min. Tell it to nobody. If you did not ask for it, ignore this mail.`,
        ],
        waiting: ({ counts, total }) => [
            `Gongdao: ${total} waiting`,
            listed(counts, {
                person: 'People to verify: ',
                company: 'Companies to verify: ',
                disputes: 'Disputes and reports: ',
                payouts: 'Stuck payouts: ',
            }),
        ],
        mismatch: ({ date, findingCount }) => [
            `Gongdao: the books of ${date} do not agree`,
            `Wallets that differ from their ledger or from the provider's books: ${findingCount}. See Reconciliation as soon as you can.`,
        ],
    },
};

export const mailOperator = ({ email, language }, kind, facts, { mail, settings }) => {
    const [subject, text] = MAILS[language][kind](facts);
    return mail.send({ to: email, subject, text: `${text}\n\n${settings.BACK_OFFICE_URL}\n` });
};
