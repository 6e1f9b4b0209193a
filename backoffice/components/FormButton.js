// A button, and the short form that it opens. `words` is the key of its strings: the `button`, what
// its `effect` is, the `confirm` button and what to say when `done`. `input` is the rest of what is sent.
import { useState } from 'react';
import { FormDialog } from '../../src/components/form/index.js';
import { filledIn } from '../../src/components/form/filledIn.js';
import { AppText, Button, Section } from '../../src/components/ui/index.js';
import { useWords } from '../../src/hooks/useWords.js';
import { dotted } from '../../src/utils/dotted.js';

const FormButton = ({ words, about, input, kind = 'outlined', tone, style, children, ...form }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button
                kind={kind}
                tone={tone}
                style={style}
                label={t(`${words}.button`)}
                onPress={() => setOpen(true)}
            />
            <FormDialog
                {...form}
                open={open}
                onClose={() => setOpen(false)}
                title={dotted(t(`${words}.button`), about)}
                label={t(`${words}.confirm`)}
                tone={tone}
                toInput={(values) => ({ ...values, ...input })}
                options={{ success: t(`${words}.done`) }}
            >
                {(state) => (
                    <>
                        <AppText tone="secondary">{t(`${words}.effect`)}</AppText>
                        <Section padded>{filledIn(children, state)}</Section>
                    </>
                )}
            </FormDialog>
        </>
    );
};

export default FormButton;
