// While the phone shows no notifications, the <Callout> props that say so and offer the remedy.
import { useEffect, useState } from 'react';
import { useDevice } from '../../../context/OutsideContext.js';
import { useInFront } from '../../../hooks/useInFront.js';
import { useWords } from '../../../hooks/useWords.js';

export const useNotificationsOff = () => {
    const { t } = useWords();
    const { permissions, reportError } = useDevice();
    const inFront = useInFront();
    const [standing, setStanding] = useState('granted');

    useEffect(() => {
        permissions.check('notifications').then(setStanding, reportError);
    }, [permissions, reportError, inFront]);

    // Android tells that only Settings can change it by answering a request at once.
    const turnOn = async () => {
        const answer = await permissions.request('notifications');
        setStanding(answer);
        if (answer === 'blocked') {
            await permissions.openSettings();
        }
    };

    return standing === 'granted'
        ? null
        : {
              tone: 'wait',
              icon: 'bell-off',
              title: t('alerts.off.title'),
              message: t('alerts.off.message'),
              link: { label: t('alerts.off.turnOn'), onPress: () => turnOn().catch(reportError) },
          };
};
