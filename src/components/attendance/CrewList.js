// The employer's workers with their job and pay, searchable. With a `date`, only those employed on it
// can be picked. Later hires stay in the list, since skipping them could take reading the whole crew.
import { useState } from 'react';
import { useCrewSearch } from '../../hooks/useCrewSearch.js';
import { useNow } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { LiveList, SearchBox } from '../ui/index.js';
import CrewItem from './CrewItem.js';

const CrewList = ({ date, onPick }) => {
    const { t } = useWords();
    const now = useNow();
    const [typed, setTyped] = useState('');
    const found = useCrewSearch(typed, { since: date });
    const [search, title, message] = ['search', 'emptyTitle', 'emptyMessage'].map((key) =>
        t(`common.crewPicker.${key}`),
    );
    return (
        <LiveList
            {...found}
            header={<SearchBox label={search} value={typed} onChange={setTyped} />}
            empty={{ icon: 'users', title, message }}
            renderRow={(crew) => <CrewItem crew={crew} now={now} date={date} onPress={() => onPick(crew)} />}
        />
    );
};

export default CrewList;
