// The small changes that Me makes in place. `open` names the dialog that shows.
import { displayNameChange } from '@gongdao/functions/domain/schemas/account.js';
import { FormDialog, FormText } from '../../../components/form/index.js';
import { BottomDialog, ConfirmDialog, Item, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useLanguageChoice } from '../../../hooks/useLanguageChoice.js';
import { useWords } from '../../../hooks/useWords.js';
import { changeProfile } from '../../../services/account.service.js';
import { endSession } from '../../../services/session.service.js';

const MeDialogs = ({ open, onClose }) => {
    const { t } = useWords();
    const { profile, role } = useAccount();
    const languages = useLanguageChoice();
    const switchTo = (language) => {
        language.choose();
        onClose();
    };
    return (
        <>
            <FormDialog
                open={open === 'name'}
                onClose={onClose}
                title={t('account.me.rename')}
                label={t('common.save')}
                schema={displayNameChange}
                service={changeProfile}
                initialValues={{ displayName: profile.displayName }}
                options={{ success: t('common.saved') }}
            >
                <Section padded>
                    <FormText
                        name="displayName"
                        label={t('account.me.displayName')}
                        hint={t('account.me.displayNameHint')}
                    />
                </Section>
            </FormDialog>
            <BottomDialog open={open === 'language'} onClose={onClose} title={t('account.me.language')}>
                <Section note={t('account.me.languageNote')}>
                    {languages.map((language) => (
                        <Item
                            key={language.name}
                            radio
                            checked={language.chosen}
                            title={language.name}
                            onPress={() => switchTo(language)}
                        />
                    ))}
                </Section>
            </BottomDialog>
            <ConfirmDialog
                open={open === 'location'}
                onClose={onClose}
                title={t('account.location.title')}
                message={t('account.location.message')}
                label={t('account.location.stop')}
                service={changeProfile}
                input={{ locationConsentAt: null }}
                options={{ success: t('account.location.stopped') }}
            />
            <ConfirmDialog
                open={open === 'signOut'}
                onClose={onClose}
                title={t('account.signOut.title')}
                message={t(`account.signOut.${role}`)}
                label={t('account.signOut.label')}
                tone="bad"
                service={endSession}
                options={{ offline: true }}
            />
        </>
    );
};

export default MeDialogs;
