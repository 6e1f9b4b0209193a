// Where one worker may punch, and the dialog that changes it.
import { assignSitesSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useState } from 'react';
import { FormDialog, useFormField } from '../../../components/form/index.js';
import { Item, Section } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../../services/sites.service.js';
import { assignSites } from '../../../services/timesheets.service.js';
import { toggled } from '../../../utils/toggled.js';

const SiteChoices = ({ sites }) => {
    const { t } = useWords();
    const { value: siteIds, onChange } = useFormField('siteIds');
    return (
        <>
            <Section>
                <Item
                    title={t('attendance.member.anySite')}
                    checked={siteIds.length === 0}
                    onPress={() => onChange([])}
                />
            </Section>
            <Section title={t('attendance.member.onlyAt')}>
                {sites.map(({ id, name }) => (
                    <Item
                        key={id}
                        title={name}
                        checked={siteIds.includes(id)}
                        onPress={() => onChange(toggled(siteIds, id))}
                    />
                ))}
            </Section>
        </>
    );
};

const MemberSites = ({ crew }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    const { value: siteList, state } = useValue(siteListOf(crew.employerId));
    const sites = sitesIn(siteList);
    const own = sites.filter(({ id }) => crew.siteIds.includes(id));
    const none = t(crew.siteIds.length > 0 ? 'attendance.member.sitesArchived' : 'attendance.member.anySite');
    return (
        <>
            <Item
                icon="map-pin"
                title={t('attendance.member.sites')}
                detail={state === 'ready' && (own.map(({ name }) => name).join(' · ') || none)}
                disabled={state !== 'ready'}
                onPress={() => setOpen(true)}
            />
            <FormDialog
                open={open}
                onClose={() => setOpen(false)}
                title={t('attendance.member.sites')}
                label={t('common.save')}
                schema={assignSitesSchema}
                service={assignSites}
                initialValues={{ workerId: crew.workerId, siteIds: own.map(({ id }) => id) }}
                options={{ success: t('common.saved') }}
            >
                <SiteChoices sites={sites} />
            </FormDialog>
        </>
    );
};

export default MemberSites;
