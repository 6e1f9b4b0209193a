// Whom a course goes to, and by when.
import { AUDIENCE_KINDS } from '@gongdao/functions/domain/schemas/training.js';
import { FormChips, FormDate, FormDropdown } from '../../../components/form/index.js';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';

const AssignFields = ({ to, today }) => {
    const { t } = useWords();
    const sites = sitesIn(useValue(siteListOf(useAccount().uid)).value);
    const kinds = AUDIENCE_KINDS.filter((kind) => kind !== 'site' || sites.length > 0);
    return (
        <Section padded>
            <FormChips
                name="to"
                label={t('training.assign.who')}
                hint={t(`training.assign.hints.${to}`)}
                options={kinds.map((value) => ({ value, label: t(`training.assign.to.${value}`) }))}
            />
            {to === 'site' ? (
                <FormDropdown
                    name="siteId"
                    label={t('training.assign.site')}
                    options={sites.map(({ id, name }) => ({ value: id, label: name }))}
                />
            ) : null}
            <FormDate name="dueDate" label={t('training.assign.dueDate')} min={today} />
        </Section>
    );
};

export default AssignFields;
