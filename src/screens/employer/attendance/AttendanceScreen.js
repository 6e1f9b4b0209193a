// The employer's attendance table, by day or by month, narrowed by name and site.
import { chinaDate, monthOf } from '@gongdao/functions/domain/dates.js';
import { useEffect, useState } from 'react';
import PeriodStepper from '../../../components/attendance/PeriodStepper.js';
import { FieldPair } from '../../../components/form/index.js';
import MenuItem from '../../../components/home/MenuItem.js';
import PaperButton from '../../../components/paper/PaperButton.js';
import {
    Button,
    ButtonBar,
    Dropdown,
    HeaderButton,
    Page,
    SearchBox,
    Section,
} from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNow } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';
import { reviewCount } from '../../../services/timesheets.service.js';
import AbsentList from './AbsentList.js';
import DayGroups from './DayGroups.js';
import DayTable from './DayTable.js';
import MonthTable from './MonthTable.js';

const AttendanceScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const now = useNow();
    const [typed, setTyped] = useState('');
    const sites = sitesIn(useValue(siteListOf(uid)).value);
    const { value: toReview } = useValue(reviewCount(uid, useDevice().clock));

    const { by = 'day', date = chinaDate(now), siteId = null, group: asked } = route.params ?? {};
    const setting = (name) => (value) => navigation.setParams({ [name]: value });
    const groups = ['came', 'open', 'odd', ...(date === chinaDate(now) ? ['absent'] : [])];
    const group = groups.includes(asked) ? asked : 'came';
    const Table = by === 'month' ? MonthTable : group === 'absent' ? AbsentList : DayTable;

    useEffect(() => {
        const other = by === 'day' ? 'month' : 'day';
        const turn = () => navigation.setParams({ by: other });
        const headerRight = () => <HeaderButton label={t(`attendance.table.by.${other}`)} onPress={turn} />;
        navigation.setOptions({ headerRight });
    }, [navigation, by, t]);

    const filters = (
        <>
            {toReview > 0 ? (
                <Section>
                    <MenuItem
                        to="AttendanceReview"
                        icon="alert-circle"
                        title={t('attendance.review.workers')}
                        count={toReview}
                    />
                </Section>
            ) : null}
            <FieldPair>
                <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />
                {sites.length > 1 ? (
                    <Dropdown
                        label={t('attendance.site')}
                        value={siteId}
                        onChange={setting('siteId')}
                        options={[{ id: null, name: t('attendance.table.allSites') }, ...sites].map(
                            ({ id, name }) => ({ value: id, label: name }),
                        )}
                    />
                ) : null}
            </FieldPair>
            {by === 'day' ? (
                <DayGroups {...{ date, siteId, groups }} value={group} onChange={setting('group')} />
            ) : (
                <PaperButton
                    paper="attendanceSheet"
                    input={{ month: monthOf(date) }}
                    about={[monthOf(date)]}
                />
            )}
        </>
    );
    const footer = (
        <ButtonBar>
            <Button
                kind="outlined"
                label={t('attendance.tally.title')}
                onPress={() => navigation.navigate('Tallies', { date })}
            />
            <Button
                kind="outlined"
                label={t('attendance.actions.add')}
                onPress={() => navigation.navigate('AddShift', { date })}
            />
        </ButtonBar>
    );
    return (
        <Page fixed header={<PeriodStepper by={by} date={date} onChange={setting('date')} />} footer={footer}>
            <Table {...{ date, siteId, group, typed }} header={filters} />
        </Page>
    );
};

export default AttendanceScreen;
