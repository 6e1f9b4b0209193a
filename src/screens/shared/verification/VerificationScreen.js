// Real-name verification, then an employer's company. It follows the live status, and returns to the
// screen that sent the person here once they are verified.
import { maySubmit } from '@gongdao/functions/domain/identity/verification.js';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../../hooks/useAccount.js';
import { useInView } from '../../../hooks/useInView.js';
import { useWords } from '../../../hooks/useWords.js';
import { announce } from '../../../utils/announce.js';
import CompanyForm from './CompanyForm.js';
import PersonForm from './PersonForm.js';
import PhotoConsent from './PhotoConsent.js';
import VerificationOutcome from './VerificationOutcome.js';

// Once reached it lasts until it is sent, so that the owner's rejection does not wipe what is being typed.
const useCompanyStep = (profile, employer) => {
    const [reached, setReached] = useState(false);
    const current = Boolean(employer) && maySubmit(employer) && (reached || !maySubmit(profile));
    if (current !== reached) {
        setReached(current);
    }
    return current;
};

const VerificationScreen = ({ navigation }) => {
    const { t } = useWords();
    const { profile, employer, verified } = useAccount();
    const [consented, setConsented] = useState(Boolean(profile.photoConsentAt));
    const onCompany = useCompanyStep(profile, employer);
    const inView = useInView();
    const awaited = useRef(!verified);

    useEffect(() => {
        if (verified && inView && awaited.current) {
            awaited.current = false;
            announce('good', t('account.verify.verified.title'));
            navigation.goBack();
        }
    }, [verified, inView, navigation, t]);

    if (onCompany) {
        return <CompanyForm />;
    }
    if (maySubmit(profile)) {
        return consented ? <PersonForm /> : <PhotoConsent onAgree={() => setConsented(true)} />;
    }
    return <VerificationOutcome />;
};

export default VerificationScreen;
