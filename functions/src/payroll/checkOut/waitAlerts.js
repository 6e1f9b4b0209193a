// The alerts that tell a worker why a day's pay waits. Each is taken back when its wait ends.
import { waitingDayOn, waitingDaysOf } from '../../../domain/pay/checkOutPay.js';
import { addAlert, dropAlert } from '../../alerts/addAlert.js';

const alertOf = ({ id, workerId, companyName }, { date, reason }) => ({
    to: workerId,
    kind: 'pay-waits',
    key: `${id} ${date}`,
    params: { crewId: id, companyName, date, cause: reason },
});

export const newWaitsOf = ({ crew, waiting }) =>
    waiting.filter(({ date, reason }) => waitingDayOn(crew, date)?.reason !== reason);

export const dropWaitAlerts = (transaction, crew, days, server) =>
    days.forEach((day) => dropAlert(transaction, alertOf(crew, day), server));

export const tellWorkerOfWaits = (transaction, { crew, waiting }, server) => {
    const ended = waitingDaysOf(crew).filter(({ date }) => !waiting.some((day) => day.date === date));
    dropWaitAlerts(transaction, crew, ended, server);
    newWaitsOf({ crew, waiting }).forEach((day) => addAlert(transaction, alertOf(crew, day), server));
};
