import PayrollLineScreen from '../../screens/employer/payroll/PayrollLineScreen.js';
import PayrollRunScreen from '../../screens/employer/payroll/PayrollRunScreen.js';
import PayrollRunsScreen from '../../screens/employer/payroll/PayrollRunsScreen.js';
import PayrollSetupScreen from '../../screens/employer/payroll/PayrollSetupScreen.js';
import SharedItemScreen from '../../screens/employer/payroll/SharedItemScreen.js';
import PayslipDetailScreen from '../../screens/shared/money/PayslipDetailScreen.js';

const toPayslip = ({ payslipId }) => ['PayslipDetail', { payslipId }];
const toRun = ({ runId }) => ['PayrollRun', { runId }];

export default {
    employer: {
        PayrollRuns: { screen: () => PayrollRunsScreen, title: 'home.menu.payroll' },
        PayrollSetup: { screen: () => PayrollSetupScreen, title: 'payroll.setup.title' },
        PayrollRun: { screen: () => PayrollRunScreen, title: 'payroll.run' },
        SharedItem: { screen: () => SharedItemScreen, title: 'payroll.shared.title' },
        PayrollLine: { screen: () => PayrollLineScreen, title: 'payroll.line.title' },
    },
    shared: { PayslipDetail: { screen: () => PayslipDetailScreen, title: 'payroll.payslip' } },
    alerts: {
        'wages-paid': toPayslip,
        'wages-paid-outside': toPayslip,
        'wages-failed': toPayslip,
        'payslip-zero': toPayslip,
        'run-paid': toRun,
        'run-failed': toRun,
        'run-stopped': toRun,
    },
};
