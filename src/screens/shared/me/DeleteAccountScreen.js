// Says what stands in the way of deleting the account, or what deleting does, and takes a fresh code.
import { accountDeletion } from '@gongdao/functions/domain/schemas/account.js';
import FormCode from '../../../components/account/FormCode.js';
import SupportButton from '../../../components/account/SupportButton.js';
import { FormPage } from '../../../components/form/index.js';
import { Button, Callout, Guidance, Item, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { deleteAccount, deletionObstacles } from '../../../services/account.service.js';

const EFFECTS = { erased: 'trash-2', kept: 'file-text', copy: 'download' };

const Obstacles = ({ obstacles }) => {
    const { t } = useWords();
    return (
        <Page>
            <Guidance
                icon="shield"
                title={t('account.deletion.notYet')}
                message={t('account.deletion.settleFirst')}
            />
            <Section>
                {obstacles.map((obstacle) => (
                    <Item
                        key={obstacle}
                        icon="alert-circle"
                        title={t(`account.deletion.obstacles.${obstacle}.title`)}
                        detail={t(`account.deletion.obstacles.${obstacle}.detail`)}
                    />
                ))}
            </Section>
            <SupportButton />
        </Page>
    );
};

const DeletionForm = ({ onOutdated }) => {
    const { t } = useWords();
    return (
        <FormPage
            schema={accountDeletion}
            service={deleteAccount}
            options={{
                success: t('account.deletion.done'),
                onRefused: ({ reason }) => reason === 'account-unsettled' && onOutdated(),
            }}
            footer={({ submitButton }) => (
                <Button tone="bad" label={t('account.deletion.confirm')} {...submitButton} />
            )}
        >
            <Callout tone="wait" message={t('account.deletion.warning')} />
            <Section>
                {Object.entries(EFFECTS).map(([effect, icon]) => (
                    <Item
                        key={effect}
                        icon={icon}
                        title={t(`account.deletion.${effect}.title`)}
                        detail={t(`account.deletion.${effect}.detail`)}
                    />
                ))}
            </Section>
            <Section padded>
                <FormCode name="code" />
            </Section>
        </FormPage>
    );
};

const DeleteAccountScreen = () => {
    const read = useValue(deletionObstacles);
    return (
        <Loaded page read={read}>
            {(obstacles) =>
                obstacles.length > 0 ? (
                    <Obstacles obstacles={obstacles} />
                ) : (
                    <DeletionForm onOutdated={read.retry} />
                )
            }
        </Loaded>
    );
};

export default DeleteAccountScreen;
