// The whole text of a contract.
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { Section } from '../ui/index.js';
import { contractPage } from './contractPage.js';

const LEAST_HEIGHT = 480;

const ContractText = ({ text, language }) => {
    const { t } = useWords();
    const { DocumentFrame } = useDevice();
    const { fontScale } = useWindowDimensions();
    const [height, setHeight] = useState(0);
    const label = t('contracts.wholeText');
    return (
        <Section padded title={label}>
            <View style={{ height: Math.max(LEAST_HEIGHT, height) }}>
                <DocumentFrame
                    html={contractPage({ text, language, fontScale })}
                    label={label}
                    onHeight={setHeight}
                />
            </View>
        </Section>
    );
};

export default ContractText;
