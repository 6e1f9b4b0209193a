// The piece workers of a date, each with what is entered already and a field for more.
// `name` starts it as a search for one worker.
import { workIn } from '@gongdao/functions/domain/attendance/days.js';
import { entriesOf, tallyIdOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { chunksOf } from '@gongdao/functions/domain/chunks.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { monthOf } from '@gongdao/functions/domain/dates.js';
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormCount } from '../../../components/form/index.js';
import { LiveList, SearchBox } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { PAGE_ROWS, useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { pieceWorkersOf } from '../../../services/crew.service.js';
import { tallyKeyOf, timesheetsOf } from '../../../services/timesheets.service.js';
import { gap } from '../../../theme/look.js';
import { dotted } from '../../../utils/dotted.js';

// The rows of one `page` share a listener.
const TallyField = ({ crew, page, date, formId }) => {
    const { t, format } = useWords();
    const { value: sheets } = useValue(timesheetsOf(page, monthOf(date)));
    const sheet = sheets?.find(({ workerId }) => workerId === crew.workerId);
    const earlier = entriesOf(sheet, 'tallies', date).filter(({ id }) => id !== tallyIdOf(formId, date));
    const pieces = sumOf(earlier, ({ count }) => count);
    const workedMs = workIn(sheet, { date }).timeMs;
    const terms = termsOn(crew, date);
    return (
        <View style={styles.field}>
            <FormCount
                beside
                name={`counts.${tallyKeyOf(crew.workerId)}`}
                label={crew.workerName}
                suffix={t('attendance.tally.unit')}
                hint={dotted(
                    terms.jobTitle,
                    format.pay(terms),
                    workedMs > 0 && format.duration(workedMs),
                    pieces > 0 && t('attendance.tally.already', { pieces }),
                )}
            />
        </View>
    );
};

const TallyList = ({ date, formId, name = '' }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const [typed, setTyped] = useState(name);
    const { rows, ...found } = useNameSearch(typed, (nameFilter) => pieceWorkersOf(uid, date, nameFilter));
    const paidByPiece = rows.filter((crew) => termsOn(crew, date)?.payType === 'piece');
    const pages = chunksOf(paidByPiece, PAGE_ROWS);
    const pageOf = (crew) => pages.find((page) => page.includes(crew));
    return (
        <LiveList
            {...found}
            rows={paidByPiece}
            header={<SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />}
            empty={{
                icon: 'package',
                title: t('attendance.tally.emptyTitle'),
                message: t('attendance.tally.emptyMessage'),
            }}
            renderRow={(crew) => <TallyField crew={crew} page={pageOf(crew)} date={date} formId={formId} />}
        />
    );
};

const styles = StyleSheet.create({ field: { paddingHorizontal: gap.lg, paddingVertical: gap.md } });

export default TallyList;
