// The employer's home, which is also their menu.
import VerificationPrompt from '../../../components/account/VerificationPrompt.js';
import HomePage from '../../../components/home/HomePage.js';
import DueWages from './DueWages.js';
import EmployerMenu from './EmployerMenu.js';
import FirstSteps from './FirstSteps.js';
import LoadWarning from './LoadWarning.js';
import TodayFigures from './TodayFigures.js';
import WaitingWork from './WaitingWork.js';

const DashboardScreen = () => (
    <HomePage>
        <VerificationPrompt />
        <LoadWarning />
        <WaitingWork />
        <DueWages />
        <FirstSteps />
        <TodayFigures />
        <EmployerMenu />
    </HomePage>
);

export default DashboardScreen;
