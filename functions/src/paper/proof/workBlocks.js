// The work in a proof: each shift, tally and request with its decisions, then the punches as they were made.
import { anomaliesOf, standingAt } from '../../../domain/attendance/shifts.js';
import { entriesOf } from '../../../domain/attendance/timesheet.js';
import { momentOf } from '../words/index.js';
import { dotted, part } from './part.js';

const spanOf = ({ inAt, outAt }) => (inAt || outAt) && `${momentOf(inAt) ?? ''} – ${momentOf(outAt) ?? ''}`;

const decisionsOn = ({ decisions = [] }, { proof }) =>
    decisions.map(({ kind, at, reason, from, to, ...times }) => ({
        note: dotted(
            momentOf(at),
            proof.decided[kind],
            kind === 'recount' ? `${from} → ${to}` : spanOf(times),
            reason,
        ),
    }));

const BLOCKS = {
    shifts: (shift, words, now) => [
        {
            label: dotted(
                spanOf(shift),
                shift.siteName,
                ...anomaliesOf(shift).map((name) => words.proof.anomalies[name]),
            ),
            value: words.attendance.standings[standingAt(shift, now)],
        },
        ...decisionsOn(shift, words),
    ],
    tallies: (tally, words) => [
        { label: tally.date, value: words.pieces(tally.count) },
        ...decisionsOn(tally, words),
    ],
    requests: ({ date, reason, createdAt, answer, ...times }, { proof }) => [
        { label: dotted(date, spanOf(times), reason), value: momentOf(createdAt) },
        {
            note: answer
                ? dotted(
                      momentOf(answer.at),
                      proof.answers[answer.changed ? 'changed' : 'unchanged'],
                      answer.reason,
                  )
                : proof.answers.none,
        },
    ],
};

const punchBlocks = (
    { at, type, site, lat, lng, distanceM, accuracyM, reasons, receivedAt, byServer },
    { proof },
) => [
    {
        text: dotted(
            momentOf(at),
            proof.punchTypes[type],
            site?.name,
            ...reasons.map((name) => proof.anomalies[name]),
        ),
    },
    {
        note: byServer
            ? proof.closedByServer
            : dotted(
                  `${lat.toFixed(6)}, ${lng.toFixed(6)}`,
                  proof.position(Math.round(distanceM), Math.round(accuracyM)),
                  proof.received(momentOf(receivedAt)),
              ),
    },
];

export const workBlocks = ({ employment: { startDate, endDate }, timesheets, punches }, words, now) => [
    ...Object.entries(BLOCKS).flatMap(([kind, blocksOf]) => {
        const blocks = timesheets
            .flatMap((sheet) => entriesOf(sheet, kind))
            .filter(({ date }) => startDate <= date && date <= endDate)
            .flatMap((entry) => blocksOf(entry, words, now));
        return blocks.length > 0 || kind === 'shifts' ? part(kind, blocks, words) : [];
    }),
    ...part(
        'punches',
        punches.flatMap((punch) => punchBlocks(punch, words)),
        words,
    ),
];
