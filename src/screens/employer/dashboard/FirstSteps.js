// What a new employer has still to do. It goes once all of it is done.
import MenuItem from '../../../components/home/MenuItem.js';
import { Item, Section, StatusDot } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { postedJobCount } from '../../../services/jobs.service.js';
import { siteListOf } from '../../../services/sites.service.js';
import { forBadge } from '../../../services/sources.service.js';

const FirstSteps = () => {
    const { t } = useWords();
    const { uid, verified, employer } = useAccount();
    const { value: jobCount } = useValue(forBadge(postedJobCount(uid)));
    const { value: siteList } = useValue(siteListOf(uid));
    const steps = [
        { name: 'verify', icon: 'shield', to: 'Verification', done: verified },
        { name: 'post', icon: 'briefcase', to: 'JobEditor', done: jobCount > 0 },
        { name: 'site', icon: 'map-pin', to: 'SiteEditor', done: Boolean(siteList) },
        { name: 'topUp', icon: 'credit-card', to: 'TopUp', done: employer.paidInFen > 0 },
    ];
    const doneCount = steps.filter(({ done }) => done).length;
    if (jobCount === undefined || siteList === undefined || doneCount === steps.length) {
        return null;
    }

    const renderStep = ({ name, icon, to, done }) => {
        const row = { icon, title: t(`home.steps.${name}`) };
        return done ? (
            <Item
                key={name}
                {...row}
                disabled
                status={<StatusDot tone="good" label={t('home.steps.done')} />}
            />
        ) : (
            <MenuItem key={name} {...row} to={verified ? to : 'Verification'} />
        );
    };
    return (
        <Section title={t('home.steps.title', { doneCount, all: steps.length })}>
            {steps.map(renderStep)}
        </Section>
    );
};

export default FirstSteps;
