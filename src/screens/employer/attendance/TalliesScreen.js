// The employer enters one day's piece counts for a whole crew.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { MOST_AT_ONCE, tallyCountsSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useRef } from 'react';
import { ActionForm, FormDate } from '../../../components/form/index.js';
import LeaveGuard from '../../../components/form/LeaveGuard.js';
import { AppText, Button, Callout, Page } from '../../../components/ui/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { addTallies } from '../../../services/timesheets.service.js';
import TallyList from './TallyList.js';

const SaveBar = ({ values, error, submitButton }) => {
    const { t } = useWords();
    const counts = Object.values(values.counts ?? {});
    const tooMany = counts.length > MOST_AT_ONCE;
    const sum = { count: counts.length, pieces: sumOf(counts, (count) => count || 0) };
    return (
        <>
            <Callout
                tone="bad"
                message={tooMany ? t('attendance.tally.tooMany', { max: MOST_AT_ONCE }) : error}
            />
            <AppText kind="detail" centred>
                {counts.length > 0 ? t('attendance.tally.sum', sum) : t('attendance.tally.fillIn')}
            </AppText>
            <Button
                {...submitButton}
                label={t('common.save')}
                disabled={submitButton.disabled || counts.length === 0 || tooMany}
            />
        </>
    );
};

const TalliesScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const today = useToday();
    const sent = useRef(false);
    const onDone = () => {
        sent.current = true;
        navigation.goBack();
    };
    return (
        <ActionForm
            schema={tallyCountsSchema}
            service={addTallies}
            initialValues={{ date: route.params.date }}
            options={{ verified: true, success: t('attendance.tally.saved'), onDone }}
        >
            {(form) => (
                <Page
                    fixed
                    header={<FormDate name="date" label={t('attendance.date')} max={today} />}
                    footer={<SaveBar {...form} />}
                >
                    <TallyList date={form.values.date} />
                    <LeaveGuard dirty={Boolean(form.values.counts)} sent={sent} />
                </Page>
            )}
        </ActionForm>
    );
};

export default TalliesScreen;
