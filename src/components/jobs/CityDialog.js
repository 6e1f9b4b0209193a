// Asks for a city. A chip chooses at once; the picker waits for the button, since iOS's wheel reports every stop.
import { cityName } from '@gongdao/functions/domain/jobs/cities.js';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import { BottomDialog, Button } from '../ui/index.js';
import CityChooser from './CityChooser.js';

const CityDialog = ({ open, onClose, value, onChoose }) => {
    const { t, language } = useWords();
    const [picked, setPicked] = useState(null);
    const close = () => {
        setPicked(null);
        onClose();
    };
    const choose = (city) => {
        close();
        onChoose(city);
    };
    const footer = picked && (
        <Button
            label={t('jobs.city.confirm', { city: cityName(picked, language) })}
            onPress={() => choose(picked)}
        />
    );
    return (
        <BottomDialog open={open} onClose={close} title={t('jobs.city.choose')} footer={footer}>
            <CityChooser value={picked ?? value} onChange={setPicked} onChoose={choose} />
        </BottomDialog>
    );
};

export default CityDialog;
