// Every city in the system's picker, narrowed by typing Chinese or pinyin. The likeliest are one tap away.
import { citiesMatching, cityName } from '@gongdao/functions/domain/jobs/cities.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { Labelled } from '../form/index.js';
import { AppText, Chips, ChoiceChip, Dropdown, SearchBox } from '../ui/index.js';

// Shenzhen, Guangzhou, Dongguan, Shanghai, Beijing, Hangzhou, Chengdu and Chongqing.
const BUSIEST = ['440300', '440100', '441900', '310100', '110100', '330100', '510100', '500100'];

const CityChooser = ({ value, onChange, onChoose }) => {
    const { t, language } = useWords();
    const [typed, setTyped] = useState('');
    const options = useMemo(
        () => citiesMatching(typed).map(({ code }) => ({ value: code, label: cityName(code, language) })),
        [typed, language],
    );
    const searching = typed.trim() !== '';
    const likeliest = searching ? options.slice(0, BUSIEST.length).map((option) => option.value) : BUSIEST;
    const pickerLabel = t(searching ? 'jobs.city.matching' : 'jobs.city.all');
    return (
        <View style={styles.chooser}>
            <SearchBox label={t('jobs.city.search')} value={typed} onChange={setTyped} />
            {options.length === 0 ? (
                <AppText tone="secondary">{t('jobs.city.none')}</AppText>
            ) : (
                <>
                    <Chips>
                        {likeliest.map((code) => (
                            <ChoiceChip
                                key={code}
                                label={cityName(code, language)}
                                chosen={code === value}
                                onPress={() => onChoose(code)}
                            />
                        ))}
                    </Chips>
                    <Labelled label={pickerLabel}>
                        <Dropdown label={pickerLabel} options={options} value={value} onChange={onChange} />
                    </Labelled>
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({ chooser: { gap: gap.md } });

export default CityChooser;
