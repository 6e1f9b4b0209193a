// Takes coordinates copied from another map, and hands `onFound` the place in WGS-84.
import { readWith, v } from '@gongdao/functions/domain/schemas/fields.js';
import { useWords } from '../../hooks/useWords.js';
import { DATUMS, parseCoordinates, toWgs84 } from '../../utils/coordinates.js';
import { FormChips, FormDialog, FormText } from '../form/index.js';

// No datum is chosen beforehand: a wrong one would put the pin hundreds of metres off, unseen.
const pasted = v.object({ place: readWith(v.string(), parseCoordinates), datum: v.picklist(DATUMS) });

const convert = async ({ place, datum }) => toWgs84(place, datum);

const CoordinatesDialog = ({ onFound, ...dialog }) => {
    const { t } = useWords();
    return (
        <FormDialog
            {...dialog}
            title={t('sites.pin.paste')}
            label={t('sites.pin.place')}
            schema={pasted}
            service={convert}
            options={{ offline: true, onDone: onFound }}
        >
            <FormText
                name="place"
                label={t('sites.pin.coordinates')}
                hint={t('sites.pin.example')}
                autoCorrect={false}
                autoCapitalize="none"
            />
            <FormChips
                name="datum"
                label={t('sites.pin.source')}
                hint={t('sites.pin.sourceHint')}
                options={DATUMS.map((value) => ({ value, label: t(`sites.pin.datums.${value}`) }))}
            />
        </FormDialog>
    );
};

export default CoordinatesDialog;
