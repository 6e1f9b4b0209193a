// One worker's page: this month's work, their sites and terms, new terms, and ending the employment.
import { canEndEarly } from '@gongdao/functions/domain/contracts/terms.js';
import { chinaDate, monthOf } from '@gongdao/functions/domain/dates.js';
import { applicationIdOf } from '@gongdao/functions/domain/jobs/applications.js';
import { useState } from 'react';
import CrewItem from '../../../components/attendance/CrewItem.js';
import MonthFigures from '../../../components/attendance/MonthFigures.js';
import EndEmploymentDialog from '../../../components/contracts/EndEmploymentDialog.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Item, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useEarnedIn } from '../../../hooks/useEarned.js';
import { useNow } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { crewRecord } from '../../../services/crew.service.js';
import { dotted } from '../../../utils/dotted.js';
import MemberSites from './MemberSites.js';
import NewTermsItem from './NewTermsItem.js';

const MemberPage = ({ crew }) => {
    const { t, format } = useWords();
    const now = useNow();
    const today = chinaDate(now);
    const [ending, setEnding] = useState(false);
    const { id: crewId, lastWorkDate } = crew;
    const { value: figures } = useEarnedIn(crewId);
    const termOf = ({ startDate, endDate }) =>
        endDate < startDate ? t('attendance.member.neverBegan') : format.term([startDate, endDate]);
    return (
        <Page>
            <Section>
                <CrewItem crew={crew} now={now} />
                <MenuItem
                    to="Conversation"
                    params={{ applicationId: applicationIdOf(crew.terms.at(-1).jobId, crew.workerId) }}
                    icon="message-circle"
                    title={t('attendance.member.message')}
                />
            </Section>
            <MonthFigures crew={crew} month={monthOf(today)} />
            <Section>
                <MenuItem
                    to="WorkCalendar"
                    params={{ crewId, date: lastWorkDate ?? today }}
                    icon="calendar"
                    title={t('attendance.calendar.title')}
                    detail={t(lastWorkDate ? 'attendance.table.lastCame' : 'attendance.table.neverCame', {
                        lastWorkDate,
                    })}
                />
                <MemberSites crew={crew} />
                <MenuItem
                    to="Advances"
                    params={{ workerId: crew.workerId }}
                    icon="fast-forward"
                    title={t('wallet.views.advances.name')}
                />
            </Section>
            <Section>
                <Item
                    title={t('attendance.member.unpaid')}
                    value={figures ? format.money(figures.earnedFen) : '–'}
                    valueKind="title"
                />
                {figures?.owedFen > 0 ? (
                    <Item
                        title={t('attendance.member.advanced')}
                        value={format.money(figures.owedFen)}
                        valueKind="title"
                    />
                ) : null}
            </Section>
            <Section title={t('attendance.member.terms')}>
                {[...crew.terms].reverse().map((terms) => (
                    <MenuItem
                        key={terms.employmentId}
                        to="Contract"
                        params={{ contractId: terms.employmentId }}
                        icon="file-text"
                        title={dotted(terms.jobTitle, format.pay(terms))}
                        detail={termOf(terms)}
                    />
                ))}
                <NewTermsItem crew={crew} />
            </Section>
            <Section>
                {crew.terms.some((terms) => canEndEarly(crew, terms, today)) ? (
                    <Item
                        icon="user-x"
                        tone="bad"
                        title={t('attendance.member.end')}
                        onPress={() => setEnding(true)}
                    />
                ) : (
                    <Item title={t('contracts.end.lastDate')} value={format.date(crew.lastDate)} />
                )}
            </Section>
            <EndEmploymentDialog open={ending} onClose={() => setEnding(false)} crew={crew} />
        </Page>
    );
};

const CrewMemberScreen = ({ route }) => (
    <Loaded page read={useValue(crewRecord(route.params.crewId))}>
        {(crew) => <MemberPage crew={crew} />}
    </Loaded>
);

export default CrewMemberScreen;
