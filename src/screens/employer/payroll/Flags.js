// What a draft points out about its lines: as tags on a row, as filters, and in full on a line.
import { LINE_FLAGS } from '@gongdao/functions/domain/pay/lines.js';
import { Callout, Chips, ChoiceChip, Pill } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const TONES = { edited: 'quiet', 'back-pay': 'info', changed: 'info', 'over-deducted': 'bad' };

const toneOf = (flag) => TONES[flag] ?? 'wait';

export const isWarning = (flag) => toneOf(flag) === 'wait';

const needsALook = (flag) => ['wait', 'bad'].includes(toneOf(flag));

export const flagsIn = (counts) => LINE_FLAGS.filter((flag) => counts[flag] > 0);

export const FlagPills = ({ flags }) => {
    const { t } = useWords();
    return flags.map((flag) => (
        <Pill key={flag} tone={toneOf(flag)} label={t(`payroll.flags.${flag}.name`)} />
    ));
};

export const FlagFilter = ({ counts, value, onChange, onReview }) => {
    const { t } = useWords();
    const flags = flagsIn(counts);
    return flags.length === 0 ? null : (
        <>
            <Chips>
                {flags.map((flag) => (
                    <ChoiceChip
                        key={flag}
                        icon={needsALook(flag) ? 'alert-triangle' : undefined}
                        label={t('payroll.flagCount', { flag, workers: counts[flag] })}
                        chosen={flag === value}
                        onPress={() => onChange(flag === value ? undefined : flag)}
                    />
                ))}
            </Chips>
            <Callout
                tone={toneOf(value)}
                message={value && t(`payroll.flags.${value}.meaning`)}
                link={
                    ['suspect', 'unreviewed'].includes(value) && {
                        label: t('payroll.draft.reviewAll'),
                        onPress: onReview,
                    }
                }
            />
        </>
    );
};

// The other flags show on a line as the shifts and items that raised them.
const AMOUNTS = {
    earlier: 'earlierFen',
    'back-pay': 'backPayFen',
    ahead: null,
    changed: 'previousNetFen',
    'paid-since': null,
    'over-deducted': null,
};

export const FlagNotes = ({ line }) => {
    const { t } = useWords();
    const titleOf = (flag) =>
        AMOUNTS[flag]
            ? t(`payroll.flags.${flag}.amount`, { fen: line[AMOUNTS[flag]], date: line.earlierFrom })
            : t(`payroll.flags.${flag}.name`);
    return line.flags
        .filter((flag) => flag in AMOUNTS)
        .map((flag) => (
            <Callout
                key={flag}
                tone={toneOf(flag)}
                title={titleOf(flag)}
                message={t(`payroll.flags.${flag}.meaning`)}
            />
        ));
};
