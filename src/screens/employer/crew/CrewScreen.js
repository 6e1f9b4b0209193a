// Everyone who works or has worked for the employer.
import CrewList from '../../../components/attendance/CrewList.js';
import { Page } from '../../../components/ui/index.js';

const CrewScreen = ({ navigation }) => (
    <Page fixed>
        <CrewList onPick={({ id }) => navigation.navigate('CrewMember', { crewId: id })} />
    </Page>
);

export default CrewScreen;
