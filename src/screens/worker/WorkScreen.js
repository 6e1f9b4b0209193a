// The worker's Work tab.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import VerificationPrompt from '../../components/account/VerificationPrompt.js';
import ForgottenOuts from '../../components/checkIn/ForgottenOuts.js';
import TodayCard from '../../components/checkIn/TodayCard.js';
import ContractItem from '../../components/contracts/ContractItem.js';
import OwnBookings from '../../components/dayWork/OwnBookings.js';
import HomePage from '../../components/home/HomePage.js';
import MenuItem from '../../components/home/MenuItem.js';
import { Section } from '../../components/ui/index.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useDueCourses } from '../../hooks/useDueCourses.js';
import { useEarnedEverywhere } from '../../hooks/useEarned.js';
import { useList } from '../../hooks/useList.js';
import { useWords } from '../../hooks/useWords.js';
import { contractsToSign } from '../../services/contracts.service.js';
import { followedEmployersOf } from '../../services/crew.service.js';

const WorkScreen = () => {
    const { t, format } = useWords();
    const { uid } = useAccount();
    const { rows: offers } = useList(contractsToSign(uid));
    const { value: earnings } = useEarnedEverywhere(uid, followedEmployersOf);
    const { rows: dueCourses } = useDueCourses();
    return (
        <HomePage>
            <VerificationPrompt />
            <TodayCard />
            <ForgottenOuts earnings={earnings} />
            <Section title={t('home.toSign')}>
                {offers.map((contract) => (
                    <ContractItem key={contract.id} contract={contract} />
                ))}
            </Section>
            <OwnBookings />
            {earnings?.length > 0 ? (
                <Section>
                    <MenuItem
                        to="Wallet"
                        title={t('home.earned')}
                        valueKind="figure"
                        value={format.money(sumOf(earnings, ({ earnedFen }) => earnedFen))}
                    />
                </Section>
            ) : null}
            <Section title={t('home.groups.myWork')}>
                <MenuItem to="WorkCalendar" icon="calendar" title={t('home.menu.calendar')} />
                <MenuItem to="Contracts" icon="file-text" title={t('home.menu.contracts')} />
                <MenuItem
                    to="Training"
                    icon="play-circle"
                    title={t('training.title')}
                    count={dueCourses.length}
                />
                <MenuItem to="MyApplications" icon="send" title={t('home.menu.applications')} />
                <MenuItem to="WorkRecord" icon="award" title={t('dayWork.record.title')} />
            </Section>
        </HomePage>
    );
};

export default WorkScreen;
