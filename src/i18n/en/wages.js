export default {
    checkOut: {
        arrived: 'Your pay has arrived',
        sending: 'Your pay is on its way.',
        waits: 'Your pay waits for the employer',
        openPayslip: 'See the payslip',
    },
    waits: {
        suspect: {
            name: 'Needs review',
            why: 'A punch has to be reviewed.',
            seeker: 'A punch was flagged, so the employer has to review it first. They have been told.',
            employer:
                'A punch was flagged. Approve or correct the shift, and a full day is then paid by itself.',
        },
        short: {
            name: 'Short day',
            why: 'The hours are short of a full shift.',
            seeker: 'You have worked {{workedMs, duration}} of {{shiftMs, duration}}. Finish the shift to be paid at once, or the employer settles it.',
            employer:
                'Worked {{workedMs, duration}} of {{shiftMs, duration}}. It is paid by itself if they come back and finish, or you can pay it now.',
        },
        over: {
            name: 'Long day',
            why: 'The day ran more than an hour over.',
            seeker: 'You worked more than an hour over the shift, so the employer checks the hours first. They have been told.',
            employer:
                'Worked {{workedMs, duration}}, and the shift is {{shiftMs, duration}}. Correct the times, or pay the day as it stands.',
        },
        wallet: {
            name: 'Wallet short',
            why: 'The company wallet has too little money.',
            seeker: 'The company wallet has too little money. You are paid as soon as they top it up.',
            employer: 'Top up the wallet, and this day is paid by itself.',
        },
        account: {
            name: 'Cannot pay',
            why: 'The company’s account cannot pay at present.',
            seeker: 'The company’s account cannot pay at present. The day is still owed to you.',
            employer: 'Your account could not pay at check-out. Pay the day once it can.',
        },
    },
    waiting: {
        title: 'Not paid at check-out',
        openDay: 'See the day',
        pay: 'Pay this day',
        payMany: 'Pay several at once',
        emptyTitle: 'No pay is waiting',
        emptyMessage: 'A day that cannot be paid at check-out shows here, with the reason.',
    },
    alertKinds: {
        'pay-waits': {
            title: 'Your pay for {{date, day}} is waiting',
            body: '$t(wages.waits.{{cause}}.why) {{companyName}} has been told.',
        },
        'pay-needs-you': {
            title: 'Pay for {{date, day}} is waiting for you',
            body: '$t(wages.waits.{{cause}}.why) See who is waiting.',
        },
    },
};
