// The employer's workers as a searchable, paged list, ticked one by one or a whole job at once. Put it in
// <Page fixed>.
//   isChosen  row => whether it is ticked
//   onChoose  (rows, chosen) => void
//   since     leaves out those whose last day is before this date
//   detailOf  row => what follows their job under the name
//   among     { sourceFor, jobOf }, to pick from other rows of workers than crew records
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useNameSearch } from '../../hooks/useNameSearch.js';
import { useWords } from '../../hooks/useWords.js';
import { workersOf } from '../../services/crew.service.js';
import { dotted } from '../../utils/dotted.js';
import { Button, Callout, Initials, Item, LiveList, SearchBox } from '../ui/index.js';
import GroupTicks from './GroupTicks.js';

const MOST_AT_ONCE = LIMITS.workersPerAssignment;

const crewOf = (employerId, since) => ({
    sourceFor: (nameFilter) => workersOf(employerId, { since, nameFilter }),
    jobOf: (member) => member.terms.at(-1).jobTitle,
});

const CrewPicker = ({ isChosen, onChoose, since, detailOf, among, header }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const { sourceFor, jobOf } = among ?? crewOf(uid, since);
    const [typed, setTyped] = useState('');
    // Groups take reading the whole crew, so they wait to be asked for.
    const [grouped, setGrouped] = useState(false);
    const found = useNameSearch(typed, sourceFor, grouped ? { pageRows: MOST_AT_ONCE } : {});
    const { fresh, hasMore } = found.list;

    const groups =
        grouped && fresh ? (
            <>
                <GroupTicks
                    rows={found.rows.slice(0, MOST_AT_ONCE)}
                    groupsOf={(row) => [t('common.all'), jobOf(row)].filter(Boolean)}
                    isChosen={isChosen}
                    onChoose={onChoose}
                />
                <Callout
                    message={
                        (hasMore || found.rows.length > MOST_AT_ONCE) &&
                        t('common.crewPicker.onlyFirst', { max: MOST_AT_ONCE })
                    }
                />
            </>
        ) : (
            <Button
                kind="outlined"
                icon="check-square"
                label={t('common.crewPicker.many')}
                busy={grouped}
                disabled={!fresh}
                onPress={() => setGrouped(true)}
            />
        );
    return (
        <LiveList
            {...found}
            header={
                <>
                    {header}
                    <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />
                    {found.rows.length > 1 && !found.filtered ? groups : null}
                </>
            }
            empty={{
                icon: 'users',
                title: t('common.crewPicker.emptyTitle'),
                message: t('common.crewPicker.emptyMessage'),
            }}
            renderRow={(row) => (
                <Item
                    checked={isChosen(row)}
                    leading={<Initials name={row.workerName} />}
                    title={row.workerName}
                    detail={dotted(jobOf(row), detailOf?.(row))}
                    onPress={() => onChoose([row], !isChosen(row))}
                />
            )}
        />
    );
};

export default CrewPicker;
