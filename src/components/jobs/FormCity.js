// A form's city.
import { cityName } from '@gongdao/functions/domain/jobs/cities.js';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import { FormControl } from '../form/index.js';
import { ChoiceBox } from '../ui/index.js';
import CityDialog from './CityDialog.js';

const CityBox = ({ value, onChange, ...box }) => {
    const { language } = useWords();
    const [open, setOpen] = useState(false);
    return (
        <>
            <ChoiceBox {...box} text={cityName(value, language)} onPress={() => setOpen(true)} />
            <CityDialog open={open} onClose={() => setOpen(false)} value={value} onChoose={onChange} />
        </>
    );
};

const FormCity = (field) => <FormControl Control={CityBox} {...field} />;

export default FormCity;
