// Ends an application as 'withdrawn' or 'rejected', voiding its offer if one is open.
import { dropAlert } from '../alerts/addAlert.js';
import { voidOffer } from '../contracts/closeOffer.js';

export const endApplication = (transaction, application, ending, server) => {
    voidOffer(transaction, application, ending.status, server);
    dropAlert(
        transaction,
        { to: application.employerId, kind: 'application-received', key: application.id },
        server,
    );
    transaction.update(server.db.doc(`applications/${application.id}`), {
        ...ending,
        contractId: null,
        updatedAt: server.clock.now(),
    });
};
