// All that waits for the employer, whatever its day: shifts to decide, lapsed shifts and workers' requests.
import { waitingOn } from '@gongdao/functions/domain/attendance/days.js';
import { canApprove } from '@gongdao/functions/domain/attendance/decisions.js';
import { anomaliesOf } from '@gongdao/functions/domain/attendance/shifts.js';
import { MOST_AT_ONCE } from '@gongdao/functions/domain/schemas/attendance.js';
import { useState } from 'react';
import EntryDialog from '../../../components/attendance/EntryDialog.js';
import EntryItem from '../../../components/attendance/EntryItem.js';
import GroupTicks from '../../../components/crew/GroupTicks.js';
import {
    ActionButton,
    Button,
    ButtonBar,
    Item,
    LiveList,
    Page,
    Section,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useList } from '../../../hooks/useList.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSelection } from '../../../hooks/useSelection.js';
import { useWords } from '../../../hooks/useWords.js';
import { reviewShifts, timesheetsToReview } from '../../../services/timesheets.service.js';
import { dotted } from '../../../utils/dotted.js';
import { ticked } from '../../../utils/toggled.js';
import { entryRows } from './entryRows.js';

const asInput = ({ sheet, entry }) => ({ workerId: sheet.workerId, date: entry.date, shiftId: entry.id });

const idsOf = (rows) => rows.map(({ id }) => id);

const AttendanceReviewScreen = () => {
    const { t } = useWords();
    const now = useNow();
    const [opened, setOpened] = useState(null);
    const [ticking, setTicking] = useState(false);
    // "Select all" must reach beyond the rows that have been scrolled to.
    const list = useList(
        timesheetsToReview(useAccount().uid, now),
        ticking ? { pageRows: MOST_AT_ONCE } : {},
    );
    const selection = useSelection();

    const rows = entryRows(list.rows, (sheet) => waitingOn(sheet, now));
    const approvable = rows
        .filter(({ sheet, entry }) => entry.kind === 'shifts' && canApprove(sheet, entry))
        .slice(0, MOST_AT_ONCE);
    const shifts = approvable.filter(({ id }) => selection.has(id)).map(asInput);
    const allTicked = shifts.length === approvable.length;
    const stopTicking = () => {
        setTicking(false);
        selection.clear();
    };
    const approve = useAction(reviewShifts, {
        success: t('attendance.done.approve', { count: shifts.length }),
        onDone: stopTicking,
    });

    // Each mix of anomalies is a group, so that approving weak signals lets no mock location through.
    const causeOf = ({ entry }) =>
        dotted(...anomaliesOf(entry).map((name) => t(`attendance.anomalies.${name}`)));
    const tickAll = (
        <>
            <Section>
                <Item
                    title={t(
                        list.hasMore || approvable.length === MOST_AT_ONCE
                            ? 'attendance.review.first'
                            : 'attendance.review.all',
                        { number: approvable.length },
                    )}
                    disabled={!list.fresh}
                    checked={allTicked}
                    onPress={() => selection.set(allTicked ? [] : idsOf(approvable))}
                />
            </Section>
            {list.fresh && new Set(approvable.map(causeOf)).size > 1 ? (
                <GroupTicks
                    rows={approvable}
                    groupsOf={(row) => [causeOf(row)]}
                    isChosen={({ id }) => selection.has(id)}
                    onChoose={(some, chosen) => selection.set(ticked(selection.ids, idsOf(some), chosen))}
                />
            ) : null}
        </>
    );
    const footer = ticking ? (
        <ButtonBar>
            <Button kind="outlined" tone="text" label={t('common.cancel')} onPress={stopTicking} />
            <ActionButton
                action={approve}
                input={{ verdict: 'approve', shifts }}
                disabled={shifts.length === 0}
                label={t('attendance.review.approve', { number: shifts.length })}
            />
        </ButtonBar>
    ) : (
        approvable.length > 1 && (
            <Button label={t('attendance.review.several')} onPress={() => setTicking(true)} />
        )
    );
    return (
        <Page fixed footer={footer}>
            <LiveList
                list={list}
                rows={ticking ? approvable : rows}
                header={ticking ? tickAll : null}
                empty={{
                    icon: 'check-circle',
                    title: t('attendance.review.emptyTitle'),
                    message: t('attendance.review.emptyMessage'),
                }}
                renderRow={({ id, sheet, entry }) => (
                    <EntryItem
                        dated
                        entry={entry}
                        name={sheet.workerName}
                        checked={ticking ? selection.has(id) : undefined}
                        onPress={() => (ticking ? selection.toggle(id) : setOpened(entry))}
                    />
                )}
            />
            <EntryDialog entry={opened} onClose={() => setOpened(null)} />
        </Page>
    );
};

export default AttendanceReviewScreen;
