// A worker's record with the choice to show it, and the proof of each employment.
import ProofItem from '../../../components/dayWork/ProofItem.js';
import { AppText, Figures, LiveList, Page, Section, SwitchItem } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useList } from '../../../hooks/useList.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { contractsOf } from '../../../services/contracts.service.js';
import { ownWorkRecord, showWorkRecord } from '../../../services/dayWork.service.js';

const WorkRecordScreen = () => {
    const { t } = useWords();
    const account = useAccount();
    const { value: record } = useValue(ownWorkRecord());
    const signed = useList(contractsOf(account, { statuses: ['signed'] }));
    const show = useAction(showWorkRecord);
    const header = (
        <>
            <Figures
                figures={['daysWorked', 'jobsCompleted'].map((name) => ({
                    label: t(`dayWork.record.${name}`),
                    value: record?.[name],
                }))}
            />
            <Section note={t('dayWork.record.howCounted')}>
                <SwitchItem
                    title={t('dayWork.record.show')}
                    detail={t('dayWork.record.showDetail')}
                    value={Boolean(account.profile.workRecord)}
                    disabled={show.busy || show.disabled}
                    onChange={(shown) => show.run({ shown })}
                />
            </Section>
        </>
    );
    return (
        <Page fixed>
            <LiveList
                list={signed}
                header={header}
                groupOf={() => t('dayWork.proof.title')}
                renderRow={(contract) => (
                    <ProofItem
                        contract={contract}
                        title={contract.values.jobTitle}
                        detail={contract.companyName}
                        tags={
                            <AppText kind="caption">
                                {t('contracts.startsOn', { date: contract.values.startDate })}
                            </AppText>
                        }
                    />
                )}
                footer={
                    signed.rows.length > 0 ? (
                        <AppText kind="caption">{t('dayWork.proof.about')}</AppText>
                    ) : null
                }
                empty={{
                    icon: 'file-text',
                    title: t('dayWork.proof.empty.title'),
                    message: t('dayWork.proof.empty.message'),
                }}
            />
        </Page>
    );
};

export default WorkRecordScreen;
