// An action that drafts a run and opens it. `options` are those of useAction.
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../../hooks/useAction.js';
import { draftOrResume } from '../../../services/payroll.service.js';

export const useDraftOpener = (options) => {
    const navigation = useNavigation();
    return useAction(draftOrResume, {
        ...options,
        verified: true,
        onDone: ({ id }) => {
            options?.onDone?.();
            navigation.navigate('PayrollRun', { runId: id });
        },
    });
};
