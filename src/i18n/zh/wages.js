export default {
    checkOut: {
        arrived: '工钱已到账',
        sending: '工钱正在发放，请稍等。',
        waits: '工钱要等企业处理',
        openPayslip: '查看工资条',
    },
    waits: {
        suspect: {
            name: '待审核',
            why: '打卡有异常，需要审核。',
            seeker: '打卡有异常，要等企业审核，已经通知企业。',
            employer: '打卡有异常。通过或更正后，干满班次的会自动发放。',
        },
        short: {
            name: '工时不足',
            why: '还没干满一个班次。',
            seeker: '班次{{shiftMs, duration}}，已干{{workedMs, duration}}。干满后马上发，否则由企业结算。',
            employer:
                '班次{{shiftMs, duration}}，已干{{workedMs, duration}}。回来干满会自动发放，也可以现在就发。',
        },
        over: {
            name: '工时超出',
            why: '工时超出班次一小时以上。',
            seeker: '工时超出班次一小时以上，要等企业核对，已经通知企业。',
            employer: '班次{{shiftMs, duration}}，实际{{workedMs, duration}}。请更正时间，或按实际工时发放。',
        },
        wallet: {
            name: '余额不足',
            why: '企业钱包余额不足。',
            seeker: '企业钱包余额不足，企业一充值就自动发给你。',
            employer: '充值后，这天的工资会自动发放。',
        },
        account: {
            name: '暂不能发',
            why: '企业账号暂时不能发工资。',
            seeker: '企业账号暂时不能发工资，这天的工钱照算。',
            employer: '下班时企业账号不能发工资，恢复后请补发。',
        },
    },
    waiting: {
        title: '下班未结的工资',
        openDay: '查看考勤',
        pay: '发这天的工资',
        payMany: '一起发放',
        emptyTitle: '没有等着发的工资',
        emptyMessage: '下班时没能自动发的工资会列在这里，并写明原因。',
    },
    alertKinds: {
        'pay-waits': {
            title: '{{date, day}}的工钱还没发',
            body: '$t(wages.waits.{{cause}}.why)已通知{{companyName}}。',
        },
        'pay-needs-you': {
            title: '{{date, day}}有工资等你处理',
            body: '$t(wages.waits.{{cause}}.why)点开看是谁。',
        },
    },
};
