// A clock that can be set. It lives in a file, because the Functions emulator runs many processes.
import fs from 'node:fs';
import path from 'node:path';

export const createSettableClock = (dir) => {
    const file = path.join(dir, 'clock.json');
    const setting = () => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : { offsetMs: 0 });
    const save = (next) => {
        fs.writeFileSync(`${file}.next`, JSON.stringify(next));
        fs.renameSync(`${file}.next`, file);
    };
    const now = () => {
        const { stoppedAt, offsetMs } = setting();
        return stoppedAt ?? Date.now() + offsetMs;
    };
    // `when` is an instant, or China time such as "2027-03-01T08:00".
    const instantOf = (when) => (typeof when === 'string' ? Date.parse(`${when}+08:00`) : when);
    const stopAt = (when) => save({ stoppedAt: instantOf(when) });
    const runFrom = (when) => save({ offsetMs: instantOf(when) - Date.now() });

    return {
        now,
        setting,
        restore: save,
        stopAt,
        runFrom,
        advance: (ms) => (setting().stoppedAt ? stopAt : runFrom)(now() + ms),
    };
};
