// Where an application stands, as a dot and a word.
import { StatusDot } from '../ui/index.js';
import { useApplicationStanding } from './useApplicationStanding.js';

const ApplicationStatus = ({ application }) => {
    const { tone, label } = useApplicationStanding(application);
    return <StatusDot tone={tone} label={label} />;
};

export default ApplicationStatus;
