// The one large button, under its advice. It asks first when the last punch was a moment ago, since
// a second tap with a glove would otherwise undo the first.
import { MINUTE_MS } from '@gongdao/functions/domain/dates.js';
import { useEffect, useState } from 'react';
import { AppText, BottomDialog, Button, ButtonBar, Callout } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';

const JUST_NOW_MS = 2 * MINUTE_MS;

const PunchButton = ({ action, input, advice, onLeft }) => {
    const { t } = useWords();
    const { clock, permissions } = useDevice();
    const [asking, setAsking] = useState(false);
    const { lastPunch } = input.crew;
    const label = t(`checkIn.punch.${input.type}`);
    const settings = advice?.settings && {
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
    };
    const left = useOnline() && onLeft && { label: t('checkIn.forgotten.left'), onPress: onLeft };

    // Advice that disables the button is newer than the last refusal, and takes its place.
    useEffect(() => {
        if (action.error && advice?.blocks && advice.tone !== 'info') {
            action.clear();
        }
    });

    const punch = () => {
        setAsking(false);
        action.run(input);
    };
    const press = () => (Math.abs(clock.now() - lastPunch?.at) < JUST_NOW_MS ? setAsking(true) : punch());

    return (
        <>
            {action.error ? (
                <Callout tone="bad" message={action.error} />
            ) : (
                <Callout
                    tone={advice?.tone}
                    message={advice && t(advice.words, { replace: advice.values })}
                    link={settings || left}
                />
            )}
            <Button
                large
                icon={input.type === 'in' ? 'log-in' : 'log-out'}
                label={label}
                busy={action.busy}
                disabled={Boolean(advice?.blocks) && !action.busy}
                onPress={press}
            />
            <BottomDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={t(`checkIn.again.${input.type}`)}
                footer={
                    <ButtonBar>
                        <Button kind="outlined" label={t('checkIn.again.yes')} onPress={punch} />
                        <Button label={t('checkIn.again.no')} onPress={() => setAsking(false)} />
                    </ButtonBar>
                }
            >
                {lastPunch ? (
                    <AppText tone="secondary">
                        {t(`checkIn.done.${lastPunch.type}`, { at: lastPunch.at })}
                    </AppText>
                ) : null}
            </BottomDialog>
        </>
    );
};

export default PunchButton;
