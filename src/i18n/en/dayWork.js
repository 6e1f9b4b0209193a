export default {
    options: {
        title: 'Options',
        site: 'Site for checking in',
        instantBooking: {
            title: 'Book at once',
            detail: 'Verified workers get the contract straight away, while places last.',
        },
        payAtCheckOut: {
            title: 'Pay at check-out',
            detail: 'A full day is paid from your wallet as the worker checks out.',
        },
        unlisted: { title: 'Unlisted', detail: 'Only people with your code or invitation see this job.' },
    },
    paidAtCheckOut: 'At check-out, after a full shift\nOtherwise: {{payday}}',
    refusals: {
        'booking-needs-site': 'Choose the site where booked workers check in.',
    },
};
