// The job editor's switches: booking at once with its site, pay at check-out, and keeping out of the feed.
import { canPayAtCheckOut, optionsOf } from '@gongdao/functions/domain/jobs/options.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FormDropdown, FormSwitch } from '../../../components/form/index.js';
import { Button, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';
import { gap } from '../../../theme/look.js';

const SiteField = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { value: siteList, state } = useValue(siteListOf(useAccount().uid));
    const options = sitesIn(siteList).map(({ id, name }) => ({ value: id, label: name }));
    return (
        <View style={styles.site}>
            <FormDropdown name="siteId" label={t('dayWork.options.site')} options={options} />
            {state === 'ready' && options.length === 0 ? (
                <Button
                    kind="outlined"
                    icon="plus"
                    label={t('sites.add')}
                    onPress={() => navigation.navigate('SiteEditor')}
                />
            ) : null}
        </View>
    );
};

const JobOptionFields = ({ values }) => {
    const { t } = useWords();
    const option = (name) => (
        <FormSwitch
            name={name}
            title={t(`dayWork.options.${name}.title`)}
            detail={t(`dayWork.options.${name}.detail`)}
        />
    );
    return (
        <Section title={t('dayWork.options.title')}>
            {values.flexible ? option('instantBooking') : null}
            {optionsOf(values).instantBooking ? <SiteField /> : null}
            {canPayAtCheckOut(values) ? option('payAtCheckOut') : null}
            {option('unlisted')}
        </Section>
    );
};

const styles = StyleSheet.create({ site: { gap: gap.md, padding: gap.lg } });

export default JobOptionFields;
