// The row that exports the account's data. An export that comes in parts lists them in a dialog.
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { AppText, BottomDialog, Item, Section, StatusDot } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { exportMyData } from '../../../services/account.service.js';

const ZipItem = ({ title, part, onRefused }) => {
    const { t } = useWords();
    const fileName = `${['gongdao', useToday(), part].filter(Boolean).join('-')}.zip`;
    const [saved, setSaved] = useState(false);
    const exporting = useAction(exportMyData, { onRefused, onDone: () => setSaved(Boolean(part)) });
    return (
        <Item
            icon="download"
            title={title}
            status={saved ? <StatusDot tone="good" label={t('account.me.exported')} /> : null}
            trailing={
                exporting.busy ? <ActivityIndicator size={18} aria-label={t('common.loading')} /> : null
            }
            disabled={exporting.disabled}
            onPress={() => exporting.run({ fileName, part })}
        />
    );
};

const ExportItem = () => {
    const { t } = useWords();
    const [parts, setParts] = useState(0);
    const listParts = ({ reason, details }) => {
        setParts(details.parts ?? 0);
        return reason === 'data-in-parts';
    };
    return (
        <>
            <ZipItem title={t('account.me.export')} onRefused={listParts} />
            <BottomDialog open={parts > 0} onClose={() => setParts(0)} sticky title={t('account.me.export')}>
                <AppText tone="secondary">{t('refusals.data-in-parts', { parts })}</AppText>
                <Section>
                    {Array.from({ length: parts }, (_, index) => index + 1).map((part) => (
                        <ZipItem key={part} part={part} title={t('account.me.exportPart', { part, parts })} />
                    ))}
                </Section>
            </BottomDialog>
        </>
    );
};

export default ExportItem;
