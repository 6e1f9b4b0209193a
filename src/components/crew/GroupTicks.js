// A chip for each group of rows, which ticks or unticks them all. `groupsOf` gives the names of a row's groups.
import { Chips, ChoiceChip } from '../ui/index.js';

const GroupTicks = ({ rows, groupsOf, isChosen, onChoose }) => {
    const groups = new Map();
    for (const row of rows) {
        for (const name of new Set(groupsOf(row))) {
            groups
                .set(name, groups.get(name) ?? [])
                .get(name)
                .push(row);
        }
    }
    return (
        <Chips>
            {[...groups].map(([name, members]) => {
                const chosen = members.every(isChosen);
                return (
                    <ChoiceChip
                        key={name}
                        label={`${name} ${members.length}`}
                        chosen={chosen}
                        onPress={() => onChoose(members, !chosen)}
                    />
                );
            })}
        </Chips>
    );
};

export default GroupTicks;
