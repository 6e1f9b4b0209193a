// Who an account is, and what the operator can do to it.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { PHOTO_SLOTS } from '@gongdao/functions/domain/identity/verification.js';
import { numberRebinding, suspension } from '@gongdao/functions/domain/schemas/operator.js';
import { useState } from 'react';
import FormIdNumber from '../../../src/components/account/FormIdNumber.js';
import VerifyStatus from '../../../src/components/account/VerifyStatus.js';
import { FormText } from '../../../src/components/form/index.js';
import MenuItem from '../../../src/components/home/MenuItem.js';
import {
    ButtonBar,
    Callout,
    Initials,
    Item,
    Loaded,
    Page,
    Section,
} from '../../../src/components/ui/index.js';
import { useValue } from '../../../src/hooks/useValue.js';
import { useWords } from '../../../src/hooks/useWords.js';
import { dotted } from '../../../src/utils/dotted.js';
import { spacedPhone } from '../../../src/utils/spacedPhone.js';
import FormButton from '../../components/FormButton.js';
import Photos from '../../components/Photos.js';
import { accountRecord, rebindNumber, setSuspension } from '../../operator.service.js';
import AccountDisputes from './AccountDisputes.js';
import AccountPayouts from './AccountPayouts.js';
import CompanyRecord from './CompanyRecord.js';

const Measures = ({ profile: { id: uid, name, suspended, verifyStatus } }) => {
    const { t } = useWords();
    return (
        <ButtonBar>
            {verifyStatus === 'verified' ? (
                <FormButton
                    words="office.rebind"
                    about={name}
                    schema={numberRebinding}
                    service={rebindNumber}
                    input={{ uid }}
                >
                    <FormIdNumber />
                    <FormText name="phone" label={t('account.number.new')} prefix="+86" autoComplete="off" />
                    <FormText multiline name="reason" label={t('office.rebind.how')} />
                </FormButton>
            ) : null}
            <FormButton
                words={suspended ? 'office.restore' : 'office.suspend'}
                tone={suspended ? 'accent' : 'bad'}
                about={name}
                schema={suspension}
                service={setSuspension}
                initialValues={{ uid, suspended: !suspended }}
            >
                <FormText multiline name="reason" label={t('common.reason')} />
            </FormButton>
        </ButtonBar>
    );
};

const sentSlotsOf = ({ profile, employer }) =>
    Object.entries({ person: profile, company: employer }).flatMap(([kind, subject]) =>
        subject && subject.verifyStatus !== 'none' ? PHOTO_SLOTS[kind] : [],
    );

const Account = ({ account }) => {
    const { t, format } = useWords();
    const [photosShown, showPhotos] = useState(false);
    const {
        id: uid,
        name,
        role,
        phone,
        verifyStatus,
        suspended,
        suspendReason,
        createdAt,
        deletedAt,
    } = account.profile;
    const slots = sentSlotsOf(account);
    const disputes = <AccountDisputes disputes={account.disputes} />;
    return (
        <Page footer={deletedAt ? null : <Measures profile={account.profile} />}>
            {suspended ? (
                <Callout
                    tone="bad"
                    icon="slash"
                    title={t('office.accounts.suspended')}
                    message={suspendReason}
                />
            ) : null}
            {deletedAt ? (
                <Callout tone="wait" message={t('office.accounts.deleted', { date: chinaDate(deletedAt) })} />
            ) : null}
            <Section>
                <Item
                    leading={<Initials name={name} />}
                    title={name || t('office.unnamed')}
                    detail={dotted(t(`account.role.${role}.name`), phone && spacedPhone(phone))}
                    status={<VerifyStatus status={verifyStatus} />}
                />
                <Item
                    icon="calendar"
                    title={t('office.accounts.joined')}
                    value={format.date(chinaDate(createdAt))}
                />
                <MenuItem to="log" params={{ uid }} icon="list" title={t('office.accounts.log')} />
                {slots.length > 0 && !photosShown ? (
                    <Item icon="image" title={t('office.photos.show')} onPress={() => showPhotos(true)} />
                ) : null}
            </Section>
            {photosShown ? <Photos uid={uid} slots={slots} /> : null}
            {account.employer?.companyName ? (
                <CompanyRecord {...account}>{disputes}</CompanyRecord>
            ) : (
                disputes
            )}
            <AccountPayouts payouts={account.payouts} />
        </Page>
    );
};

const AccountRecord = ({ uid }) => (
    <Loaded page read={useValue(accountRecord({ uid }))}>
        {(account) => <Account account={account} />}
    </Loaded>
);

export default AccountRecord;
