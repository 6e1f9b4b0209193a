// The employer's home, which is also their menu.
import HomePage from '../../../components/home/HomePage.js';
import EmployerMenu from './EmployerMenu.js';

const DashboardScreen = () => (
    <HomePage>
        <EmployerMenu />
    </HomePage>
);

export default DashboardScreen;
