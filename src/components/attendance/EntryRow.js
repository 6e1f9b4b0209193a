// The row of a shift, tally or request. With a `name` it stands in a list of many workers.
import { dotted } from '../../utils/dotted.js';
import { Initials, Item, Pill, StatusDot } from '../ui/index.js';

const EntryRow = ({ name, title, detail, status, pills = [], ...row }) => (
    <Item
        {...row}
        leading={name ? <Initials name={name} /> : null}
        title={name ?? title}
        detail={name ? dotted(title, detail) : detail}
        tags={
            <>
                <StatusDot {...status} />
                {pills.map((pill) => (
                    <Pill key={pill.label} {...pill} />
                ))}
            </>
        }
    />
);

export default EntryRow;
