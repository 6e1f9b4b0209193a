// Makes or changes a site: its name, pin and radius. One in use can be given workers, or archived.
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { siteInput } from '@gongdao/functions/domain/schemas/sites.js';
import { useState } from 'react';
import { FormPage, FormText } from '../../../components/form/index.js';
import MenuItem from '../../../components/home/MenuItem.js';
import FormPin from '../../../components/map/FormPin.js';
import { ConfirmDialog, Item, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { archiveSite, saveSite, siteListOf, sitesIn } from '../../../services/sites.service.js';
import FormRadius from './FormRadius.js';

const USUAL_RADIUS_M = 200;

// A half-typed radius still gets a circle, so that the map does not jump about.
const drawable = (metres) => Math.min(Math.max(metres || 0, LIMITS.minRadiusM), LIMITS.maxRadiusM);

const pinOf = (site) => site && { lat: site.lat, lng: site.lng };

const SiteEditorScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const { site } = route.params ?? {};
    const [another] = sitesIn(useValue(siteListOf(useAccount().uid)).value);
    const [archiving, setArchiving] = useState(false);
    const leaving = (success) => ({ verified: true, success, onDone: () => navigation.goBack() });

    return (
        <FormPage
            label={t(site?.archived ? 'sites.restore' : 'sites.save')}
            schema={siteInput}
            service={(input, context) => saveSite({ ...input, id: site?.id }, context)}
            initialValues={{ name: site?.name, pin: pinOf(site), radiusM: site?.radiusM ?? USUAL_RADIUS_M }}
            options={leaving(t('sites.saved'))}
        >
            {({ form, values: { radiusM } }) => (
                <>
                    <Section padded>
                        <FormText name="name" label={t('sites.name')} placeholder={t('sites.nameExample')} />
                        <FormPin
                            name="pin"
                            label={t('sites.place')}
                            near={pinOf(another)}
                            radiusM={drawable(radiusM)}
                        />
                        <FormRadius
                            name="radiusM"
                            value={radiusM}
                            onSlide={(metres) => form.change('radiusM', metres)}
                        />
                    </Section>
                    {site && !site.archived ? (
                        <Section>
                            <MenuItem
                                to="SiteWorkers"
                                params={{ site }}
                                icon="users"
                                title={t('sites.workers.title')}
                            />
                            <Item
                                icon="archive"
                                tone="bad"
                                title={t('sites.archive.label')}
                                onPress={() => setArchiving(true)}
                            />
                        </Section>
                    ) : null}
                    <ConfirmDialog
                        open={archiving}
                        onClose={() => setArchiving(false)}
                        title={t('sites.archive.title')}
                        message={t('sites.archive.message')}
                        label={t('sites.archive.confirm')}
                        tone="bad"
                        service={archiveSite}
                        input={site}
                        options={leaving(t('sites.archive.done'))}
                    />
                </>
            )}
        </FormPage>
    );
};

export default SiteEditorScreen;
