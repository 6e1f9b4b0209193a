// What a seeker is looking for, and who may tell them of it.
import { preferencesSchema } from '@gongdao/functions/domain/schemas/jobs.js';
import { FormChips, FormPage, FormSwitch } from '../../../components/form/index.js';
import FormCity from '../../../components/jobs/FormCity.js';
import { useJobOptions } from '../../../components/jobs/useJobOptions.js';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { saveJobPreferences } from '../../../services/matching.service.js';

const JobPreferencesScreen = ({ navigation }) => {
    const { t } = useWords();
    const { profile, verified } = useAccount();
    const options = useJobOptions();
    const { city, trades, prefersFlexible, jobAlerts, findable } = profile;
    return (
        <FormPage
            label={t('common.save')}
            schema={preferencesSchema}
            service={saveJobPreferences}
            initialValues={{ city, trades, prefersFlexible, jobAlerts, findable: Boolean(findable) }}
            options={{ success: t('common.saved'), onDone: () => navigation.goBack() }}
        >
            <Section padded>
                <FormCity name="city" label={t('jobs.preferences.city')} />
                <FormChips
                    many
                    optional
                    name="trades"
                    label={t('jobs.preferences.trades')}
                    hint={t('jobs.preferences.tradesHint')}
                    options={options.trades}
                />
            </Section>
            <Section note={verified ? null : t('jobs.findMe.onceVerified')}>
                <FormSwitch
                    name="prefersFlexible"
                    title={t('jobs.preferences.flexible')}
                    detail={t('jobs.preferences.flexibleDetail')}
                />
                <FormSwitch
                    name="jobAlerts"
                    title={t('jobs.preferences.alerts')}
                    detail={t('jobs.preferences.alertsDetail')}
                />
                <FormSwitch name="findable" title={t('jobs.findMe.title')} detail={t('jobs.findMe.detail')} />
            </Section>
        </FormPage>
    );
};

export default JobPreferencesScreen;
