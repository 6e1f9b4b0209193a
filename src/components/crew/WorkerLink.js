// For the employer, the way from a payslip or an advance to its worker.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import MenuItem from '../home/MenuItem.js';
import { Section } from '../ui/index.js';

const WorkerLink = ({ of: { employerId, workerId } }) => {
    const { t } = useWords();
    return useAccount().uid === employerId ? (
        <Section>
            <MenuItem
                to="CrewMember"
                params={{ crewId: crewIdOf(employerId, workerId) }}
                icon="user"
                title={t('attendance.member.open')}
            />
        </Section>
    ) : null;
};

export default WorkerLink;
