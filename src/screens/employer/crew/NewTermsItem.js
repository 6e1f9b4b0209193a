// The way to offer a worker new terms, or to those that they have yet to sign.
import MenuItem from '../../../components/home/MenuItem.js';
import { StatusDot } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { contractById } from '../../../services/contracts.service.js';
import { dotted } from '../../../utils/dotted.js';

const NewTermsItem = ({ crew: { id: crewId, newTermsId } }) => {
    const { t, format } = useWords();
    const { value: sent } = useValue(newTermsId && contractById(newTermsId));
    return sent?.status === 'sent' ? (
        <MenuItem
            to="Contract"
            params={{ contractId: sent.id }}
            icon="file-text"
            title={dotted(sent.values.jobTitle, format.pay(sent.values))}
            detail={t('contracts.startsOn', { date: sent.values.startDate })}
            tags={<StatusDot tone="wait" label={t('contracts.statuses.sent')} />}
        />
    ) : (
        <MenuItem
            to="ContractIssue"
            params={{ crewId }}
            icon="file-plus"
            title={t('attendance.member.newTerms')}
            detail={t('attendance.member.newTermsFor')}
        />
    );
};

export default NewTermsItem;
