// A dispute, reached from an account.
import DisputeReview from './DisputeReview.js';

const DisputeRecordScreen = ({ route }) => <DisputeReview disputeId={route.params.disputeId} />;

export default DisputeRecordScreen;
