import SiteEditorScreen from '../../screens/employer/sites/SiteEditorScreen.js';
import SitesScreen from '../../screens/employer/sites/SitesScreen.js';
import SiteWorkersScreen from '../../screens/employer/sites/SiteWorkersScreen.js';

export default {
    employer: {
        Sites: { screen: () => SitesScreen, title: 'sites.title' },
        SiteEditor: { screen: () => SiteEditorScreen, title: 'sites.editorTitle' },
        SiteWorkers: { screen: () => SiteWorkersScreen, title: 'sites.workers.title' },
    },
};
