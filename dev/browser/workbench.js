// The entry of the page that `npm run dev` prints.
import { createRoot } from 'react-dom/client';
import Workbench from '../panel/Workbench.js';
import '../panel/workbench.css';

createRoot(document.getElementById('root')).render(<Workbench />);
