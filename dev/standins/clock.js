// A clock that can be set. It lives in a file, because the Functions emulator runs many processes.
import fs from 'node:fs';
import path from 'node:path';
import { instantOf, timeBy } from './clockSetting.js';

export const createSettableClock = (dir) => {
    const file = path.join(dir, 'clock.json');
    const setting = () => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : { offsetMs: 0 });
    const save = (next) => {
        fs.writeFileSync(`${file}.next`, JSON.stringify(next));
        fs.renameSync(`${file}.next`, file);
    };
    const now = () => timeBy(setting());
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
