// Report, block and unblock.
import { useState } from 'react';
import DisputeDialog from '../../../components/disputes/DisputeDialog.js';
import { BottomDialog, ConfirmDialog, Item, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { setBlocked } from '../../../services/messages.service.js';

const Choices = ({ application, blocked, onDone }) => {
    const { t } = useWords();
    const [asking, setAsking] = useState(null);
    const change = blocked ? 'unblock' : 'block';
    return (
        <>
            <Section>
                <Item
                    icon="flag"
                    tone="text"
                    title={t('talk.menu.report')}
                    onPress={() => setAsking('report')}
                />
                <Item
                    icon="slash"
                    tone={blocked ? 'text' : 'bad'}
                    title={t(`talk.${change}.button`)}
                    onPress={() => setAsking(change)}
                />
            </Section>
            <DisputeDialog
                open={asking === 'report'}
                onClose={() => setAsking(null)}
                subject={{ kind: 'conversation', id: application.id }}
                onDone={onDone}
            />
            <ConfirmDialog
                open={asking === change}
                onClose={() => setAsking(null)}
                title={t(`talk.${change}.title`)}
                message={t(`talk.${change}.message`)}
                label={t(`talk.${change}.confirm`)}
                tone={blocked ? 'accent' : 'bad'}
                service={setBlocked}
                input={{ applicationId: application.id, blocked: !blocked }}
                options={{ onDone }}
            />
        </>
    );
};

const ConversationMenu = ({ open, onClose, name, ...choices }) => (
    <BottomDialog open={open} onClose={onClose} title={name}>
        <Choices {...choices} onDone={onClose} />
    </BottomDialog>
);

export default ConversationMenu;
