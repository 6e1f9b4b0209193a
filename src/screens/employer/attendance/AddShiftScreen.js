// The employer picks a day and a worker, and enters a shift that has no punches.
import { useState } from 'react';
import CrewList from '../../../components/attendance/CrewList.js';
import PeriodStepper from '../../../components/attendance/PeriodStepper.js';
import ShiftTimesDialog from '../../../components/attendance/ShiftTimesDialog.js';
import { Page } from '../../../components/ui/index.js';

const AddShiftScreen = ({ route }) => {
    const [date, setDate] = useState(route.params.date);
    const [crew, setCrew] = useState(null);
    return (
        <Page fixed header={<PeriodStepper by="day" date={date} onChange={setDate} />}>
            <CrewList date={date} onPick={setCrew} />
            <ShiftTimesDialog open={Boolean(crew)} onClose={() => setCrew(null)} crew={crew} date={date} />
        </Page>
    );
};

export default AddShiftScreen;
