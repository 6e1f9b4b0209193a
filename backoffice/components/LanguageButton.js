// Switches to the other language.
import { Button } from '../../src/components/ui/index.js';
import { useLanguageChoice } from '../../src/hooks/useLanguageChoice.js';

const LanguageButton = () => {
    const other = useLanguageChoice().find(({ chosen }) => !chosen);
    return <Button kind="text" icon="globe" label={other.name} onPress={other.choose} />;
};

export default LanguageButton;
