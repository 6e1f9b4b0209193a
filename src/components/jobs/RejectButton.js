// Rejects one application or many, after asking. It holds its own dialog, so it can stand inside another.
import { rejectSchema } from '@gongdao/functions/domain/schemas/jobs.js';
import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { rejectApplications } from '../../services/applications.service.js';
import { announce } from '../../utils/announce.js';
import { FormDialog, FormText } from '../form/index.js';
import { AppText, Button, Callout } from '../ui/index.js';

const RejectButton = ({ applications, onDone, style }) => {
    const { t } = useWords();
    const online = useOnline();
    // Those who were chosen at the tap, since the live list drops them as they are rejected.
    const [asked, setAsked] = useState([]);
    const done = ({ hiredCount: count }) => {
        announce('good', count > 0 ? t('jobs.reject.doneBarHired', { count }) : t('jobs.reject.done'));
        onDone?.();
    };
    return (
        <>
            <Button
                kind="outlined"
                tone="bad"
                label={t('jobs.reject.button')}
                disabled={!online || applications.length === 0}
                onPress={() => setAsked(applications)}
                style={style}
            />
            <FormDialog
                open={asked.length > 0}
                onClose={() => setAsked([])}
                title={
                    asked.length > 1
                        ? t('jobs.reject.many', { people: asked.length })
                        : t('jobs.reject.single', { name: asked[0]?.seekerName })
                }
                label={t('jobs.reject.confirm')}
                tone="bad"
                schema={rejectSchema}
                service={rejectApplications}
                toInput={(values) => ({ ...values, applicationIds: asked.map(({ id }) => id) })}
                options={{ onDone: done }}
            >
                {asked.length > 1 ? (
                    <AppText>
                        {asked.map(({ seekerName }) => seekerName).join(t('jobs.listSeparator'))}
                    </AppText>
                ) : null}
                <AppText tone="secondary">{t('jobs.reject.effect')}</AppText>
                {asked.some(({ status }) => status === 'offered') ? (
                    <Callout tone="wait" message={t('jobs.offerWillBeVoid')} />
                ) : null}
                <FormText
                    name="reason"
                    label={t('common.reason')}
                    hint={t('jobs.reject.reasonHint')}
                    optional
                    multiline
                />
            </FormDialog>
        </>
    );
};

export default RejectButton;
