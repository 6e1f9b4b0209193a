// The employer's side: one stack, whose dashboard is the menu.
import RouteStack from './RouteStack.js';
import { routesFor } from './routes/index.js';

const EmployerNavigator = () => <RouteStack first="Dashboard" routes={routesFor('employer', 'shared')} />;

export default EmployerNavigator;
