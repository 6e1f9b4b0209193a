// Every look and action of every operator, newest first; with a `uid`, those that concern one account.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import { Item, LiveList, Page, Segments, Stepper } from '../../src/components/ui/index.js';
import { useValue } from '../../src/hooks/useValue.js';
import { useWords } from '../../src/hooks/useWords.js';
import { dotted } from '../../src/utils/dotted.js';
import { auditPage } from '../operator.service.js';

const KINDS = [undefined, 'action', 'look'];

const detailsInWords = (details, { t, format }) => {
    const shown = details.uids ?? details.disputeIds ?? details.payoutIds;
    return dotted(
        details.email,
        details.jobTitle,
        details.slot && t(`office.photos.${details.slot}`),
        details.verdict && t(`disputes.verdicts.${details.verdict}`),
        details.date && format.date(details.date),
        details.amountFen && format.money(details.amountFen),
        details.toEnding && `${details.fromEnding} → ${details.toEnding}`,
        details.reference ?? details.proof ?? details.reason,
        shown && t('office.log.shown', { count: shown.length }),
    );
};

const AuditLogScreen = ({ route, navigation }) => {
    const words = useWords();
    const { t, format } = words;
    // `cursors` are the last entries of the pages before this one.
    const [{ kind, cursors }, setView] = useState({ cursors: [] });
    const read = useValue(auditPage({ kind, uid: route.params?.uid, after: cursors.at(-1) }));
    const { entries = [], hasMore } = read.value ?? {};
    const turnTo = (next) => setView({ kind, cursors: next });

    const kinds = (
        <Segments
            options={KINDS.map((value) => ({ value, label: t(`office.log.kinds.${value ?? 'all'}`) }))}
            value={kind}
            onChange={(next) => setView({ kind: next, cursors: [] })}
        />
    );
    const pages = (
        <Stepper
            title={t('office.log.page', { page: cursors.length + 1 })}
            previous={{
                label: t('office.log.newer'),
                disabled: cursors.length === 0,
                onPress: () => turnTo(cursors.slice(0, -1)),
            }}
            next={{
                label: t('office.log.older'),
                disabled: !hasMore,
                onPress: () => turnTo([...cursors, entries.at(-1).id]),
            }}
        />
    );
    return (
        <Page fixed header={kinds} footer={pages}>
            <LiveList
                list={{ ...read, rows: entries, loadMore: () => {} }}
                groupOf={({ at }) => format.date(chinaDate(at))}
                empty={{ icon: 'list', title: t('office.log.none') }}
                renderRow={({ subjectId: uid, ...entry }) => (
                    <Item
                        icon={entry.kind === 'look' ? 'eye' : 'edit-3'}
                        title={dotted(
                            t(`office.log.actions.${entry.action}`),
                            uid && (entry.subjectName || t('office.unnamed')),
                        )}
                        detail={detailsInWords(entry.details, words)}
                        value={dotted(
                            entry.operatorEmail ?? t('office.log.administrator'),
                            format.time(entry.at),
                        )}
                        valueKind="detail"
                        onPress={uid ? () => navigation.push('account', { uid }) : undefined}
                    />
                )}
            />
        </Page>
    );
};

export default AuditLogScreen;
