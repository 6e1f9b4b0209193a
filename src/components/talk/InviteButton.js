// Invites an applicant to an interview, or moves the one given as `moving`. It holds its own dialog, so it
// can stand inside another.
import { addDays, chinaDate, chinaInstant, chinaTime } from '@gongdao/functions/domain/dates.js';
import { inviteSchema } from '@gongdao/functions/domain/schemas/talk.js';
import { INTERVIEW } from '@gongdao/functions/domain/talk/interviews.js';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { inviteToInterview } from '../../services/interviews.service.js';
import { FieldPair, FormDate, FormDialog, FormText, FormTime } from '../form/index.js';
import { Button, Chips, ChoiceChip } from '../ui/index.js';

const fieldsOf = (at) => ({ date: chinaDate(at), time: chinaTime(at) });

const usualTimes = (now) => {
    const tomorrow = addDays(chinaDate(now), 1);
    return { now, morning: chinaInstant(tomorrow, '10:00'), evening: chinaInstant(tomorrow, '19:00') };
};

const TimeChoice = ({ form, values, now }) => {
    const { t } = useWords();
    const today = chinaDate(now);
    const chipFor = ([name, at]) => {
        const fields = Object.entries(fieldsOf(at));
        return (
            <ChoiceChip
                key={name}
                label={t(`talk.invite.times.${name}`, { at })}
                chosen={fields.every(([field, value]) => values[field] === value)}
                onPress={() => fields.forEach(([field, value]) => form.change(field, value))}
            />
        );
    };
    return (
        <>
            <Chips>{Object.entries(usualTimes(now)).map(chipFor)}</Chips>
            <FieldPair>
                <FormDate
                    name="date"
                    label={t('talk.invite.date')}
                    min={today}
                    max={addDays(today, INTERVIEW.mostDaysAhead)}
                />
                <FormTime name="time" label={t('talk.invite.time')} />
            </FieldPair>
        </>
    );
};

const InviteButton = ({ application, moving, onDone, kind = 'outlined', style }) => {
    const { t } = useWords();
    const online = useOnline();
    const now = useNow();
    const [asking, setAsking] = useState(false);
    const label = t(moving ? 'talk.invite.move' : 'talk.invite.button');
    return (
        <>
            <Button
                kind={kind}
                label={label}
                disabled={!online}
                onPress={() => setAsking(true)}
                style={style}
            />
            <FormDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={t(moving ? 'talk.invite.moveTitle' : 'talk.invite.title', {
                    name: application.seekerName,
                })}
                label={t('talk.invite.send')}
                schema={inviteSchema}
                service={inviteToInterview}
                initialValues={fieldsOf(moving?.scheduledAt ?? usualTimes(now).morning)}
                toInput={(values) => ({ ...values, applicationId: application.id })}
                options={{ verified: true, success: t('talk.invite.sent'), onDone }}
            >
                {({ form, values }) => (
                    <>
                        <TimeChoice form={form} values={values} now={now} />
                        <FormText name="note" label={t('talk.invite.note')} optional multiline />
                    </>
                )}
            </FormDialog>
        </>
    );
};

export default InviteButton;
