// Disputes and reports, each with its evidence.
import { DISPUTE_STATUSES } from '@gongdao/functions/domain/schemas/operator.js';
import { useState } from 'react';
import DisputeItem from '../../../src/components/disputes/DisputeItem.js';
import { Segments } from '../../../src/components/ui/index.js';
import { useList } from '../../../src/hooks/useList.js';
import { useWords } from '../../../src/hooks/useWords.js';
import ListAndDetail from '../../components/ListAndDetail.js';
import { disputeQueue } from '../../operator.service.js';
import DisputeReview from './DisputeReview.js';

const DisputeQueueScreen = () => {
    const { t } = useWords();
    const [status, setStatus] = useState('open');
    const options = DISPUTE_STATUSES.map((value) => ({ value, label: t(`disputes.statuses.${value}`) }));
    return (
        <ListAndDetail
            header={<Segments options={options} value={status} onChange={setStatus} />}
            list={useList(disputeQueue({ status }))}
            empty={{
                icon: 'flag',
                title: t(`office.disputes.none.${status}`),
                message: t('office.mailedOfNew'),
            }}
            renderRow={(dispute, choose) => <DisputeItem dispute={dispute} tags={null} onPress={choose} />}
            renderDetail={({ id }) => <DisputeReview disputeId={id} />}
        />
    );
};

export default DisputeQueueScreen;
