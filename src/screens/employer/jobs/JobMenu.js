// Edit a job, copy it, and close it or, while it is a draft, delete it.
import { useState } from 'react';
import { ConfirmDialog, Item, Section } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';
import { closeJob, deleteDraft } from '../../../services/jobs.service.js';

const ENDINGS = {
    open: { icon: 'x-circle', service: closeJob },
    draft: { icon: 'trash-2', service: deleteDraft },
};

const JobMenu = ({ job, navigation }) => {
    const { t } = useWords();
    const online = useOnline();
    const [asking, setAsking] = useState(false);
    const kind = job.status === 'draft' ? 'draft' : 'open';
    const say = (part) => t(`jobs.posted.end.${kind}.${part}`);
    return (
        <>
            <Section>
                <Item
                    icon="edit-2"
                    title={t('jobs.editor.edit')}
                    disabled={!online}
                    onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
                />
                <Item
                    icon="copy"
                    title={t('jobs.posted.copy')}
                    disabled={!online}
                    onPress={() => navigation.navigate('JobEditor', { copyOf: job.id })}
                />
                {job.status === 'closed' ? null : (
                    <Item
                        icon={ENDINGS[kind].icon}
                        tone="bad"
                        title={say('item')}
                        onPress={() => setAsking(true)}
                    />
                )}
            </Section>
            <ConfirmDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={say('title')}
                message={say('message')}
                label={say('confirm')}
                tone="bad"
                service={ENDINGS[kind].service}
                input={{ jobId: job.id }}
                options={{ success: say('done'), onDone: () => kind === 'draft' && navigation.goBack() }}
            />
        </>
    );
};

export default JobMenu;
