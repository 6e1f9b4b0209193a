// Training: lesson videos, and who must take which course.
import { assignCourse } from './assignCourse.js';
import { beginUpload } from './beginUpload.js';
import { cancelUpload } from './cancelUpload.js';
import { clearAbandonedUploads } from './clearAbandonedUploads.js';
import { closeAudience } from './closeAudience.js';
import { completionSheet } from './completionSheet.js';
import { finishUpload } from './finishUpload.js';
import { followCourse } from './followCourse.js';
import { followEmployment } from './followEmployment.js';
import { followProgress } from './followProgress.js';
import { remindOfCourse } from './remindOfCourse.js';
import { serveLessonPart } from './serveLessonPart.js';
import { takeLessonPart } from './takeLessonPart.js';
import { withdrawCourse } from './withdrawCourse.js';

export default {
    calls: {
        beginUpload,
        finishUpload,
        cancelUpload,
        assign: assignCourse,
        closeAudience,
        withdraw: withdrawCourse,
        remind: remindOfCourse,
    },
    uploads: { lessonPart: takeLessonPart },
    downloads: { lessonPart: serveLessonPart, completionSheet },
    triggers: { courseChanged: followCourse, lessonPlayed: followProgress, traineeChanged: followEmployment },
    sweeps: [clearAbandonedUploads],
    runtime: { timeoutSeconds: 300 },
};
