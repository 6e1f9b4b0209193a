// Apply or book in one tap; or, where that cannot be, why not.
import { applicationStandingOf } from '@gongdao/functions/domain/jobs/applications.js';
import { useNavigation } from '@react-navigation/native';
import { jobStandingOf } from '@gongdao/functions/domain/jobs/places.js';
import { useState } from 'react';
import { ActionButton, Button, Callout } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applyForJob, ownApplicationFor } from '../../../services/applications.service.js';
import BookBar from '../dayWork/BookBar.js';
import { useBooking } from '../dayWork/useBooking.js';
import NextStep from './NextStep.js';

const ApplyBar = ({ job, fromTomorrow }) => {
    const { t, word } = useWords();
    const { uid } = useAccount();
    const navigation = useNavigation();
    const standing = jobStandingOf(job, useToday());
    const application = useValue(ownApplicationFor(uid, job.id)).value?.[0];
    const { values, obstacle, loading } = useBooking(job, fromTomorrow);
    const [onlyApplying, setOnlyApplying] = useState(false);
    // The list takes this screen's place, so that going back leads straight to more jobs.
    const showApplications = (status) => navigation.popTo('MyApplications', { status });
    const apply = useAction(applyForJob, {
        verified: true,
        success: t('jobs.detail.applied'),
        onDone: () => navigation.isFocused() && showApplications('applied'),
    });

    const open = standing === 'open';
    const { contractId, status } = application ?? {};

    if (open && values && !onlyApplying && !contractId && status !== 'rejected') {
        return (
            <BookBar
                job={job}
                values={values}
                fromTomorrow={fromTomorrow}
                onClosed={() => setOnlyApplying(true)}
            />
        );
    }
    if (status === 'offered') {
        return (
            <>
                <NextStep application={application} />
                <Button
                    label={t('jobs.mine.sign')}
                    onPress={() => navigation.navigate('Contract', { contractId })}
                />
            </>
        );
    }
    if (application && application.status !== 'withdrawn' && !apply.busy) {
        return (
            <>
                <NextStep application={application} />
                <Button
                    kind="outlined"
                    label={t('jobs.detail.seeApplication')}
                    onPress={() => showApplications(applicationStandingOf(application))}
                />
            </>
        );
    }
    return (
        <>
            {open ? null : <Callout tone="wait" message={t(`jobs.detail.notOpen.${standing}`)} />}
            {open && apply.disabled ? <Callout tone="wait" message={t('jobs.detail.offline')} /> : null}
            {open && obstacle && obstacle !== 'booking-closed' ? (
                <Callout message={word({ reason: obstacle })} />
            ) : null}
            <ActionButton
                action={apply}
                input={{ jobId: job.id }}
                disabled={!open || loading}
                label={t('jobs.detail.apply')}
            />
        </>
    );
};

export default ApplyBar;
