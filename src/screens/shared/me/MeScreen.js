// The account, for both roles: who this is, their settings and their data.
import { overallStatus } from '@gongdao/functions/domain/identity/verification.js';
import { useState } from 'react';
import SupportButton from '../../../components/account/SupportButton.js';
import SuspensionCallout from '../../../components/account/SuspensionCallout.js';
import VerifyStatus from '../../../components/account/VerifyStatus.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Item, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { spacedPhone } from '../../../utils/spacedPhone.js';
import ExportItem from './ExportItem.js';
import MeDialogs from './MeDialogs.js';
import MeHeading from './MeHeading.js';

const MeScreen = () => {
    const { t, language } = useWords();
    const { profile, employer, role } = useAccount();
    const [dialog, setDialog] = useState(null);
    const { suspended } = profile;
    return (
        <Page>
            <MeHeading />
            <SuspensionCallout />
            <Section title={t('account.me.account')}>
                <MenuItem
                    to="Verification"
                    icon="shield"
                    title={t('account.verify.title')}
                    status={<VerifyStatus status={overallStatus({ profile, employer })} />}
                    disabled={suspended}
                />
                <Item
                    icon="user"
                    title={t('account.me.displayName')}
                    value={profile.displayName}
                    disabled={suspended}
                    onPress={() => setDialog('name')}
                />
                <MenuItem
                    to="ChangeNumber"
                    icon="smartphone"
                    title={t('account.me.phone')}
                    value={spacedPhone(profile.phone)}
                    disabled={suspended}
                />
            </Section>
            <Section>
                <MenuItem to="Disputes" icon="flag" title={t('disputes.title')} />
                <SupportButton row />
            </Section>
            <Section title={t('account.me.settings')}>
                {role === 'seeker' ? (
                    <MenuItem to="JobPreferences" icon="sliders" title={t('account.me.jobPreferences')} />
                ) : null}
                <Item
                    icon="globe"
                    title={t('account.me.language')}
                    value={t(`account.languages.${language}`)}
                    onPress={() => setDialog('language')}
                />
            </Section>
            <Section title={t('account.me.data')}>
                <MenuItem to="Privacy" icon="lock" title={t('account.privacy.title')} />
                {profile.locationConsentAt ? (
                    <Item
                        icon="map-pin"
                        title={t('account.location.label')}
                        onPress={() => setDialog('location')}
                    />
                ) : null}
                <ExportItem />
                <MenuItem
                    to="DeleteAccount"
                    icon="user-x"
                    title={t('account.deletion.title')}
                    disabled={suspended}
                />
            </Section>
            <Section>
                <Item
                    icon="log-out"
                    tone="bad"
                    title={t('account.signOut.label')}
                    onPress={() => setDialog('signOut')}
                />
            </Section>
            <MeDialogs open={dialog} onClose={() => setDialog(null)} />
        </Page>
    );
};

export default MeScreen;
