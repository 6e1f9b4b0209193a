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
    days: {
        title: 'Day work',
        today: 'Today · {{date, weekday}}',
        tomorrow: 'Tomorrow · {{date, weekday}}',
        allJobs: 'See all jobs',
        empty: { title: 'No day work in {{city}} right now', message: 'Look again this evening.' },
    },
    book: {
        days: { button: 'Book now', about: 'You book {{days}}. Sign within 30 minutes.' },
        steady: {
            button: 'Get the contract',
            about: 'Starts {{date, day}}. Sign within 30 minutes to keep your place.',
        },
    },
    lapsed: {
        message: 'It was not signed in time. You can book again while places last.',
        open: 'See the job',
    },
    bookings: 'My bookings',
    clash: {
        title: 'You have other work then',
        message: '{{date, day}}, {{hours}}, at {{companyName}}. Only you see this.',
    },
    cancel: {
        open: 'Cancel this booking',
        title: 'Cancel {{date, day}}?',
        from: 'First day to cancel',
        fromHint: 'From this day to {{date, day}} is cancelled. Earlier days stay booked.',
        message: {
            seeker: 'The employer is told, and your place is freed. Your other bookings stay, and work you have done is still owed.',
            employer:
                'The worker is told, and cannot book this job again. Their other bookings stay, and work done is still owed.',
        },
        confirm: 'Yes, cancel it',
        done: 'Booking cancelled',
    },
    record: {
        title: 'Record and proof',
        onCard: 'Work record',
        daysWorked: 'Days worked',
        jobsCompleted: 'Jobs completed',
        days_one: '{{count}} day worked',
        days_other: '{{count}} days worked',
        jobs_one: '{{count}} job completed',
        jobs_other: '{{count}} jobs completed',
        show: 'Show it to employers',
        showDetail: 'They see these two numbers, never whom you worked for.',
        howCounted:
            'Counted from your check-ins and tallies. A job is completed when its contract runs to the end.',
    },
    proof: {
        title: 'Proof of work',
        about: 'The contract, punches, pay and what is still owed, for a wage claim.',
        empty: {
            title: 'No proof of work yet',
            message: 'Once you sign a contract, you can save its proof here.',
        },
    },
    join: {
        title: 'Join a crew',
        code: 'Crew code',
        hint: 'The 9 digits that your employer gave you.',
        find: 'Find the job',
        yours: 'Jobs you were invited to',
    },
    crew: {
        title: 'Bring your crew',
        detail: 'Share a code, or invite past workers',
        about: 'Anyone with the crew code gets this job’s contract once verified, while places last. Share it only with your own people.',
        terms: 'What they will sign',
        make: 'Make a crew code',
        share: 'Share the code',
        message:
            '{{companyName}} invites you to join as {{jobTitle}}. Open Gongdao, tap “Join a crew” under Jobs, and type: {{code}}',
        stop: {
            open: 'Stop this code',
            title: 'Stop this code?',
            message:
                'Nobody more can get a contract with it. Contracts already sent stay, and you can make a new code.',
            confirm: 'Yes, stop it',
            done: 'Code stopped',
        },
        invite: {
            open: 'Invite past workers back',
            title: 'Invite past workers back?',
            message:
                'Up to 500 who last worked for you are told, and can sign at once while places last. Anyone whose employment you ended is left out.',
            confirm: 'Invite them',
            done_one: '{{count}} worker invited',
            done_other: '{{count}} workers invited',
            nobody: 'There is nobody new to invite',
        },
    },
    alertKinds: {
        'shift-soon': {
            title: 'Your shift starts at {{startAt, time}}',
            body: '{{jobTitle}} at {{companyName}}, {{workplace}}. Check in when you arrive.',
        },
        'invited-back': {
            title: '{{companyName}} invites you back',
            body: '{{jobTitle}}, {{pay, pay}}. Sign at once, while places last.',
        },
        'booking-cancelled': {
            title: 'Your booking was cancelled',
            body: '{{companyName}} cancelled {{jobTitle}} from {{date, day}}.',
        },
        'booking-given-up': {
            title: 'A worker cancelled',
            body: '{{workerName}} cancelled {{jobTitle}} from {{date, day}}. The place is free from then.',
        },
    },
    refusals: {
        'booking-closed': 'This job cannot be booked at once. Apply, and the employer will answer.',
        'shift-begun': 'It is too late to book this job. You can still apply.',
        'already-booked': 'You already have a contract with this employer for these days.',
        'places-held': 'Others are signing for the last places. Try again in 30 minutes, or apply.',
        'nothing-to-cancel': 'No day of this booking can still be cancelled.',
        'crew-code-incomplete': 'A crew code has 9 digits.',
        'crew-code-unknown': 'This code is wrong or was stopped. Check it with your employer.',
        'crew-codes-used-up': 'Too many wrong codes. Try again tomorrow.',
        'invited-back-enough': 'You can invite past workers {{max}} times a day. Go on tomorrow.',
        'proof-too-large': 'This employment has over {{max}} records. Export your data from Me instead.',
        'booking-needs-site': 'Choose the site where booked workers check in.',
    },
};
