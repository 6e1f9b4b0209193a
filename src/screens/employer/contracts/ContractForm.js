// A contract's variables. Its button fetches the text that they make, which is sent from the preview.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ActionForm, FieldPair, FormText, FormTime } from '../../../components/form/index.js';
import LeaveGuard from '../../../components/form/LeaveGuard.js';
import { Button, Callout, Page, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { previewContract } from '../../../services/contracts.service.js';
import PayFields from './PayFields.js';
import PreviewDialog from './PreviewDialog.js';
import TemplateFields from './TemplateFields.js';
import TermFields from './TermFields.js';

const ContractForm = ({ schema, initialValues, earliestStart, children }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const [preview, setPreview] = useState(null);
    const sent = useRef(false);
    const leave = () => {
        sent.current = true;
        navigation.goBack();
    };
    const options = { verified: true, onDone: (drawnUp, input) => setPreview({ ...drawnUp, input }) };
    return (
        <ActionForm schema={schema} service={previewContract} initialValues={initialValues} options={options}>
            {({ form, values, dirty, error, submitButton }) => (
                <Page
                    footer={
                        <>
                            <Callout tone="bad" message={error} />
                            <Button label={t('contracts.issue.preview')} {...submitButton} />
                        </>
                    }
                >
                    {children}
                    <TemplateFields form={form} values={values} />
                    <PayFields form={form} values={values} />
                    <TermFields form={form} values={values} earliestStart={earliestStart} />
                    <Section padded title={t('contracts.issue.work')}>
                        <FormText name="jobTitle" label={t('contracts.fields.jobTitle')} />
                        <FormText name="workplace" label={t('contracts.fields.workplace')} />
                        <FieldPair>
                            <FormTime name="shiftStart" label={t('contracts.fields.shiftStart')} />
                            <FormTime name="shiftEnd" label={t('contracts.fields.shiftEnd')} />
                        </FieldPair>
                        <FormText
                            name="extraTerms"
                            label={t('contracts.fields.extraTerms')}
                            hint={t('contracts.issue.extraTermsHint')}
                            optional
                            multiline
                        />
                    </Section>
                    <PreviewDialog preview={preview} onClose={() => setPreview(null)} onSent={leave} />
                    <LeaveGuard dirty={dirty} sent={sent} />
                </Page>
            )}
        </ActionForm>
    );
};

export default ContractForm;
