// The choice of a run's period and of its workers.
import { FieldPair, FormChips, FormDate, FormDropdown } from '../../../components/form/index.js';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';

const SetupFields = ({ values: { preset, selection }, periods }) => {
    const { t, format } = useWords();
    const sites = sitesIn(useValue(siteListOf(useAccount().uid)).value);
    const period = periods[preset];
    const optionsOf = (group, names) =>
        names.map((value) => ({ value, label: t(`payroll.setup.${group}.${value}`) }));
    return (
        <>
            <Section padded>
                <FormChips
                    name="preset"
                    label={t('payroll.setup.period')}
                    hint={period && format.period([period.first, period.last])}
                    options={optionsOf('presets', [...Object.keys(periods), 'dates'])}
                />
                {period ? null : (
                    <FieldPair>
                        <FormDate
                            name="periodStart"
                            label={t('payroll.setup.first')}
                            max={periods.today.last}
                        />
                        <FormDate name="periodEnd" label={t('payroll.setup.last')} />
                    </FieldPair>
                )}
            </Section>
            <Section padded>
                <FormChips
                    name="selection"
                    label={t('payroll.setup.who')}
                    options={optionsOf(
                        'selections',
                        sites.length > 0 ? ['all', 'site', 'chosen'] : ['all', 'chosen'],
                    )}
                />
                {selection === 'site' ? (
                    <FormDropdown
                        name="siteId"
                        label={t('payroll.setup.site')}
                        hint={t('payroll.setup.siteHint')}
                        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
                    />
                ) : null}
            </Section>
        </>
    );
};

export default SetupFields;
