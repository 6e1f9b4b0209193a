// Each day's reconciliation, and the wallets that did not agree.
import { Figures, Item, LiveList, Page, Pill, StatusDot } from '../../src/components/ui/index.js';
import { useList } from '../../src/hooks/useList.js';
import { useWords } from '../../src/hooks/useWords.js';
import AccountLink from '../components/AccountLink.js';
import ListAndDetail from '../components/ListAndDetail.js';
import { findingsOn, reconciliations } from '../operator.service.js';

const TONES = { differs: 'bad', agrees: 'good', unfinished: 'wait' };

const resultOf = ({ findingCount, finishedAt }) =>
    findingCount > 0 ? 'differs' : finishedAt ? 'agrees' : 'unfinished';

const Findings = ({ day }) => {
    const { t, format } = useWords();
    const figures = [
        { label: t('office.books.checked'), value: day.checkedCount },
        { label: t('office.books.found'), value: day.findingCount, tone: TONES[resultOf(day)] },
    ];
    return (
        <Page fixed>
            <LiveList
                header={<Figures figures={figures} />}
                list={useList(findingsOn({ date: day.date }))}
                empty={{
                    icon: 'book-open',
                    tone: TONES[resultOf(day)],
                    title: t(day.finishedAt ? 'office.books.allAgree' : 'office.books.noneSoFar'),
                }}
                groupOf={() => t('office.books.sign')}
                renderRow={({ id, companyName, differences }) => (
                    <AccountLink
                        uid={id}
                        role="employer"
                        name={companyName}
                        tags={Object.entries(differences).map(([check, fen]) => (
                            <Pill
                                key={check}
                                tone="bad"
                                label={`${t(`office.books.checks.${check}`)} ${format.change(fen)}`}
                            />
                        ))}
                    />
                )}
            />
        </Page>
    );
};

const ReconciliationScreen = () => {
    const { t, format } = useWords();
    return (
        <ListAndDetail
            list={useList(reconciliations)}
            empty={{
                icon: 'book-open',
                title: t('office.books.none.title'),
                message: t('office.books.none.message'),
            }}
            renderRow={(day, choose) => (
                <Item
                    title={format.date(day.date)}
                    status={
                        <StatusDot tone={TONES[resultOf(day)]} label={t(`office.books.${resultOf(day)}`)} />
                    }
                    onPress={choose}
                />
            )}
            renderDetail={(day) => <Findings day={day} />}
        />
    );
};

export default ReconciliationScreen;
