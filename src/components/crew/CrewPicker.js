// The employer's workers as a searchable, paged list with tick boxes. Put it in <Page fixed>.
//   isChosen, onToggle  take a crew record
//   since               leaves out those whose last day is before this date
//   detailOf            crew record => the line under the name; by default their job
import { useState } from 'react';
import { useCrewSearch } from '../../hooks/useCrewSearch.js';
import { useWords } from '../../hooks/useWords.js';
import { Initials, Item, LiveList, SearchBox } from '../ui/index.js';

const jobOf = (member) => member.terms.at(-1)?.jobTitle;

const CrewPicker = ({ isChosen, onToggle, since, detailOf = jobOf, header }) => {
    const { t } = useWords();
    const [typed, setTyped] = useState('');
    const found = useCrewSearch(typed, { since });
    return (
        <LiveList
            {...found}
            header={
                <>
                    {header}
                    <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />
                </>
            }
            empty={{
                icon: 'users',
                title: t('common.crewPicker.emptyTitle'),
                message: t('common.crewPicker.emptyMessage'),
            }}
            renderRow={(member) => (
                <Item
                    checked={isChosen(member)}
                    leading={<Initials name={member.workerName} />}
                    title={member.workerName}
                    detail={detailOf(member)}
                    onPress={() => onToggle(member)}
                />
            )}
        />
    );
};

export default CrewPicker;
