// Starts a dispute or a report on a `subject`, or leads to the one that is open.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { openDisputesOn } from '../../services/disputes.service.js';
import { Button } from '../ui/index.js';
import DisputeDialog from './DisputeDialog.js';

const DisputeButton = ({ subject }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const online = useOnline();
    const [asking, setAsking] = useState(false);
    const disputeId = useValue(openDisputesOn(subject, useAccount())).value?.[0]?.id;
    const button = disputeId
        ? { label: t('disputes.follow'), onPress: () => navigation.navigate('Dispute', { disputeId }) }
        : {
              label: t(`disputes.start.${subject.kind}`),
              tone: 'secondary',
              disabled: !online,
              onPress: () => setAsking(true),
          };
    return (
        <>
            <Button kind="text" icon="flag" {...button} />
            <DisputeDialog subject={subject} open={asking} onClose={() => setAsking(false)} />
        </>
    );
};

export default DisputeButton;
