// How the editor saves a job whose wages are held. An edit that costs more is refused with the
// difference, and the button then offers to hold it.
import { useState } from 'react';
import { useWords } from '../../../hooks/useWords.js';
import { saveHeldJob } from '../../../services/wages.service.js';

export const useHeldJobSave = (job) => {
    const { t } = useWords();
    const [agreedFen, setAgreedFen] = useState(0);
    return job?.wagesHeld
        ? {
              service: saveHeldJob(job, agreedFen),
              label: agreedFen > 0 ? t('wages.held.holdAndSave', { fen: agreedFen }) : undefined,
              onRefused: ({ reason, details }) => reason === 'beyond-held' && setAgreedFen(details.moreFen),
          }
        : {};
};
