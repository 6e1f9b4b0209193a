rules_version = '2';

// Everything is denied unless allowed here. A client writes only what it owns, and only the listed
// fields; what has two parties, or touches money, roles or status, is written by the functions.
service cloud.firestore {
    match /databases/{database}/documents {
        function signedIn() {
            return request.auth != null;
        }

        function me() {
            return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
        }

        // A token from before "sign out every device" carries an older epoch.
        function isUser(uid) {
            return signedIn() && request.auth.uid == uid && request.auth.token.sessionEpoch == me().sessionEpoch;
        }

        function writesAs(uid) {
            return isUser(uid) && !me().suspended;
        }

        function writesAsVerifiedEmployer(employerId) {
            return writesAs(employerId) && me().role == 'employer' && me().verifyStatus == 'verified'
                && get(/databases/$(database)/documents/employers/$(employerId)).data.verifyStatus == 'verified';
        }

        function isEmployerOrWorker() {
            return isUser(resource.data.employerId) || isUser(resource.data.workerId);
        }

        function worksFor(employerId) {
            return signedIn() && isUser(request.auth.uid)
                && exists(/databases/$(database)/documents/crew/$(employerId + '_' + request.auth.uid));
        }

        function changesOnly(fields) {
            return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
        }

        function isWhole(value, min, max) {
            return value is int && value >= min && value <= max;
        }

        // size() counts a character such as 𠮷 twice, and trim() leaves a full-width space, so both are made narrow first.
        function isText(value, min, max) {
            return value is string && value.size() <= 2 * max
                && isWhole(value.replace('\\p{Z}', ' ').trim().replace('[^\\x{0}-\\x{FFFF}]', '.').size(), min, max);
        }

        function hasPin(place) {
            return place.lat is number && place.lat >= -90 && place.lat <= 90
                && place.lng is number && place.lng >= -180 && place.lng <= 180
                && (place.lat != 0 || place.lng != 0);
        }

        // ---- Accounts

        match /profiles/{uid} {
            // Before the role is chosen there is no profile, and the app must be able to learn that.
            allow get: if signedIn() && request.auth.uid == uid && (resource == null || isUser(uid));
            allow update: if writesAs(uid) && changesOnly(['displayName'])
                && isText(request.resource.data.displayName, 1, 40);
            allow update: if isUser(uid) && changesOnly(['language']) && request.resource.data.language in ['zh', 'en'];
            allow update: if isUser(uid) && changesOnly(['locationConsentAt'])
                && (request.resource.data.locationConsentAt == null || request.resource.data.locationConsentAt is int);
        }

        match /employers/{uid} {
            allow get: if isUser(uid);
        }

        match /companyCards/{employerId} {
            allow get: if signedIn();
        }

        // ---- Alerts

        match /profiles/{uid}/alerts/{alertId} {
            allow read: if isUser(uid);
            allow update: if isUser(uid) && changesOnly(['read']) && request.resource.data.read == true;
        }

        // ---- Jobs and applications

        function isCityCode(value) {
            return value is string && value.matches('[1-6][0-9]{5}');
        }

        function trades() {
            return ['general', 'factory', 'construction', 'warehouse', 'delivery', 'driver', 'electrician', 'welder',
                'decorator', 'repair', 'catering', 'cleaning', 'security', 'care', 'retail', 'farming'];
        }

        match /profiles/{uid} {
            function arePreferences(seeker) {
                return isCityCode(seeker.city)
                    && seeker.get('trades', []) is list && seeker.get('trades', []).hasOnly(trades())
                    && seeker.get('trades', []).size() == seeker.get('trades', []).toSet().size()
                    && seeker.get('prefersFlexible', false) is bool && seeker.get('jobAlerts', true) is bool
                    && seeker.get('findable', null) in [null, true, false];
            }

            allow update: if changesOnly(['city', 'trades', 'prefersFlexible', 'jobAlerts', 'findable'])
                && writesAs(uid) && resource.data.role == 'seeker' && arePreferences(request.resource.data);
        }

        match /jobs/{jobId} {
            function editedFields() {
                return ['title', 'description', 'trade', 'city', 'address', 'lat', 'lng', 'payType', 'payFen', 'headcount',
                    'shiftStart', 'shiftEnd', 'flexible', 'firstDate', 'lastDate', 'status', 'companyName',
                    'siteId', 'instantBooking', 'payAtCheckOut', 'unlisted'];
            }

            function isJobTime(value) {
                return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
            }

            // timestamp.date() fails on a day that the month does not have.
            function isJobDate(value) {
                return value.matches('20[0-9]{2}-[0-9]{2}-[0-9]{2}')
                    && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
            }

            function hasSoundOptions(job) {
                return job.instantBooking is bool && job.payAtCheckOut is bool && job.unlisted is bool
                    && (!job.instantBooking || job.flexible && job.siteId != null)
                    && (!job.payAtCheckOut || job.payType in ['hourly', 'daily'])
                    && (job.siteId == null
                        || get(/databases/$(database)/documents/sites/$(job.siteId)).data.employerId == job.employerId);
            }

            function isJob(job) {
                return isText(job.title, 2, 40) && isText(job.description, 0, 5000) && isText(job.address, 1, 100)
                    && job.trade in trades() && isCityCode(job.city) && hasPin(job)
                    && job.payType in ['hourly', 'daily', 'monthly', 'piece'] && isWhole(job.payFen, 1, 100000000)
                    && isWhole(job.headcount, 1, 10000) && isJobTime(job.shiftStart) && isJobTime(job.shiftEnd)
                    && job.flexible is bool && hasSoundOptions(job)
                    && (job.flexible
                        ? isJobDate(job.firstDate) && isJobDate(job.lastDate) && job.firstDate <= job.lastDate
                        : job.firstDate == null && job.lastDate == null)
                    && job.companyName == get(/databases/$(database)/documents/employers/$(job.employerId)).data.companyName;
            }

            function startsUntouched(job) {
                return job.keys().hasOnly(editedFields().concat(['employerId', 'createdAt', 'hiredCount', 'offeredCount', 'takenDown']))
                    && job.status in ['draft', 'open'] && job.createdAt == request.time
                    && isWhole(job.hiredCount, 0, 0) && isWhole(job.offeredCount, 0, 0) && job.takenDown == false;
            }

            function keepsItsPlaces(job) {
                return job.headcount >= job.hiredCount + job.offeredCount
                    && (job.status != 'open' || job.hiredCount < job.headcount);
            }

            function minutesOf(time) {
                return 60 * int(time[0:2]) + int(time[3:5]);
            }

            // An end at or before the start is on the next day.
            function shiftMinutes(job) {
                return (minutesOf(job.shiftEnd) - minutesOf(job.shiftStart) + 1439) % 1440 + 1;
            }

            // Only the server, which can hold more money in the same commit, lets such a job grow.
            function keepsWithinHeldWages(job, was) {
                return !was.get('wagesHeld', false)
                    || job.flexible && job.payType == was.payType && job.payFen <= was.payFen
                        && job.headcount <= was.headcount && job.firstDate >= was.firstDate && job.lastDate <= was.lastDate
                        && (job.payType == 'daily' || shiftMinutes(job) <= shiftMinutes(was));
            }

            // A job's age in the feed counts from when it is published.
            function changesOnlyEdits(job, was) {
                return changesOnly(editedFields().concat(
                    was.status == 'draft' && job.status == 'open' && job.createdAt == request.time ? ['createdAt'] : []));
            }

            function isPublished(job) {
                return job.status in ['open', 'closed'] && job.takenDown == false;
            }

            // A save looks first whether its job is there already.
            allow get: if signedIn() && resource == null;
            // An unlisted job opens only by its random id, which a code or an invitation gives.
            allow get: if signedIn() && isPublished(resource.data);
            allow list: if signedIn() && isPublished(resource.data) && resource.data.unlisted == false;
            allow read: if isUser(resource.data.employerId);
            // The id becomes part of each application's id.
            allow create: if writesAsVerifiedEmployer(request.resource.data.employerId)
                && jobId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,39}')
                && startsUntouched(request.resource.data) && isJob(request.resource.data);
            allow update: if writesAsVerifiedEmployer(resource.data.employerId) && !resource.data.takenDown
                && changesOnlyEdits(request.resource.data, resource.data)
                && request.resource.data.status in ['open', resource.data.status == 'draft' ? 'draft' : 'closed']
                && keepsWithinHeldWages(request.resource.data, resource.data)
                && keepsItsPlaces(request.resource.data) && isJob(request.resource.data);
            allow delete: if writesAs(resource.data.employerId) && resource.data.status == 'draft';
        }

        match /applications/{applicationId} {
            allow read: if isUser(resource.data.seekerId) || isUser(resource.data.employerId);
        }

        // ---- Day work

        match /crewCodes/{jobId} {
            allow read: if isUser(resource.data.employerId);
        }

        match /jobPasses/{passId} {
            allow read: if isUser(resource.data.seekerId);
        }

        // ---- Messages and interviews

        function isPartyTo(record) {
            return isUser(record.seekerId) || isUser(record.employerId);
        }

        function isSentNowBy(record, sent) {
            return writesAs(sent.senderId) && sent.senderId in [record.seekerId, record.employerId]
                && sent.sentAt == request.time;
        }

        match /conversations/{applicationId} {
            function application() {
                return get(/databases/$(database)/documents/applications/$(applicationId)).data;
            }

            function isUnblocked(pair) {
                return !exists(/databases/$(database)/documents/blocks/$(pair.employerId + '_' + pair.seekerId));
            }

            // Before the first message there is no conversation, and its two parties must be able to learn that.
            allow get: if resource == null && signedIn() && isPartyTo(application());
            allow read: if isUser(resource.data.seekerId) || isUser(resource.data.employerId);

            match /messages/{messageId} {
                function isTextMessage(message) {
                    return message.keys().hasOnly(['conversationId', 'senderId', 'kind', 'body', 'sentAt'])
                        && message.conversationId == applicationId && message.kind == 'text'
                        && isText(message.body, 1, 2000);
                }

                allow read: if signedIn() && isPartyTo(application());
                allow create: if signedIn() && isSentNowBy(application(), request.resource.data)
                    && isUnblocked(application()) && isTextMessage(request.resource.data);
            }
        }

        match /blocks/{pairId} {
            allow get: if signedIn() && request.auth.uid in pairId.split('_') && isUser(request.auth.uid);
        }

        match /interviews/{interviewId} {
            allow get: if isPartyTo(resource.data);

            match /signals/{signalId} {
                function interview() {
                    return get(/databases/$(database)/documents/interviews/$(interviewId)).data;
                }

                function isSignal(signal) {
                    return signal.keys().hasOnly(['senderId', 'kind', 'from', 'to', 'body', 'sentAt'])
                        && signal.kind in ['hello', 'offer', 'answer', 'candidate']
                        && isText(signal.from, 1, 40) && isText(signal.to, 0, 40)
                        && signal.body is string && signal.body.size() <= 30000;
                }

                allow read: if signedIn() && isPartyTo(interview());
                allow create: if signedIn() && isSentNowBy(interview(), request.resource.data)
                    && interview().status == 'live' && isSignal(request.resource.data);
            }
        }

        // ---- Contracts

        match /contracts/{contractId} {
            allow read: if isEmployerOrWorker();
        }

        match /employments/{employmentId} {
            allow read: if isEmployerOrWorker();
        }

        // ---- Sites

        // A site and its entry in the employer's list change together. An archived site has no entry.
        function isListedRightly(siteId, site, list) {
            return list.sites.get(siteId, null) == (site.archived ? null
                : { 'name': site.name, 'lat': site.lat, 'lng': site.lng, 'radiusM': site.radiusM });
        }

        match /sites/{siteId} {
            function isValidSite(site) {
                return site.keys().hasOnly(['employerId', 'name', 'lat', 'lng', 'radiusM', 'archived'])
                    && siteId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
                    && isText(site.name, 1, 40)
                    && hasPin(site)
                    && isWhole(site.radiusM, 50, 5000)
                    && site.archived is bool
                    && isListedRightly(siteId, site, getAfter(/databases/$(database)/documents/siteLists/$(site.employerId)).data);
            }

            allow read: if isUser(resource.data.employerId) || worksFor(resource.data.employerId);
            allow create, update: if writesAsVerifiedEmployer(request.resource.data.employerId)
                && (resource == null || resource.data.employerId == request.auth.uid)
                && isValidSite(request.resource.data);
        }

        match /siteLists/{employerId} {
            function followsOneSite(list) {
                let site = getAfter(/databases/$(database)/documents/sites/$(list.changedId)).data;
                return list.keys().hasOnly(['sites', 'changedId'])
                    && list.sites.diff(resource == null ? {} : resource.data.sites).affectedKeys().hasOnly([list.changedId])
                    && site.employerId == employerId
                    && isListedRightly(list.changedId, site, list);
            }

            allow get: if isUser(employerId) || worksFor(employerId);
            allow create, update: if writesAsVerifiedEmployer(employerId)
                && request.resource.data.sites.size() <= 200
                && followsOneSite(request.resource.data);
        }

        // ---- Crews and attendance

        match /crew/{crewId} {
            allow read: if isEmployerOrWorker();
        }

        match /timesheets/{timesheetId} {
            // A month with no work has no document, and its two parties must be able to learn that.
            allow get: if resource == null && signedIn() && request.auth.uid in timesheetId.split('_')[0:2];
            allow read: if isEmployerOrWorker();
        }

        match /attendance/{punchId} {
            allow read: if isEmployerOrWorker();
        }

        // ---- Payroll

        match /payrollRuns/{runId} {
            // A draft that was discarded reads as missing, so that its open screen can say so.
            allow read: if signedIn() && (resource == null || isUser(resource.data.employerId));
        }

        match /employers/{employerId}/drafts/{draftId}/lines/{workerId} {
            allow read: if isUser(employerId);
        }

        match /payslips/{payslipId} {
            allow read: if isEmployerOrWorker();
        }

        match /wagesDue/{employerId} {
            allow get: if isUser(employerId);
        }

        // ---- The wallet and advances

        match /employers/{employerId}/ledger/{entryId} {
            allow read: if isUser(employerId);
        }

        match /topUps/{topUpId} {
            allow read: if isUser(resource.data.employerId);
        }

        match /advances/{advanceId} {
            allow read: if isEmployerOrWorker();
        }

        // ---- Training

        function takesCourse(courseId) {
            return signedIn() && isUser(request.auth.uid)
                && exists(/databases/$(database)/documents/courseAssignments/$(courseId + '_' + request.auth.uid));
        }

        match /courses/{courseId} {
            function isCourse(course) {
                return isText(course.title, 1, 40) && isText(course.description, 0, 200) && course.archived is bool;
            }

            // A lesson's id refers to a file, so the employer may reorder and remove ids, but never add one.
            function keepsToItsLessons(ids) {
                return ids is list && ids.hasOnly(resource.data.lessonIds) && ids.toSet().size() == ids.size();
            }

            allow read: if isUser(resource.data.employerId);
            allow get: if takesCourse(courseId);
            allow create: if writesAsVerifiedEmployer(request.resource.data.employerId)
                && courseId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,39}')
                && request.resource.data.keys().hasOnly(['employerId', 'title', 'description', 'archived', 'lessonIds', 'createdAt'])
                && isCourse(request.resource.data)
                && request.resource.data.lessonIds == []
                && request.resource.data.createdAt == request.time;
            allow update: if writesAsVerifiedEmployer(resource.data.employerId)
                && changesOnly(['title', 'description', 'archived', 'lessonIds'])
                && isCourse(request.resource.data)
                && keepsToItsLessons(request.resource.data.lessonIds);
            // So that a repeated save can learn whether the first one arrived.
            allow get: if signedIn() && resource == null;
        }

        match /lessons/{lessonId} {
            allow read: if isUser(resource.data.employerId) || takesCourse(resource.data.courseId);
            allow update: if writesAsVerifiedEmployer(resource.data.employerId)
                && changesOnly(['title']) && isText(request.resource.data.title, 1, 40);
        }

        match /lessonUploads/{lessonId} {
            allow read: if isUser(resource.data.employerId);
        }

        match /courseAudiences/{audienceId} {
            allow read: if isUser(resource.data.employerId);
        }

        match /courseAssignments/{assignmentId} {
            allow read: if isEmployerOrWorker();
        }

        match /progress/{progressId} {
            // Complete once 90% has been played, and from then on.
            function isProgressIn(lesson, progress) {
                return progress.keys().hasOnly(['workerId', 'lessonId', 'courseId', 'employerId', 'spans', 'playedMs', 'positionS', 'playedAt', 'completed'])
                    && progress.courseId == lesson.courseId && progress.employerId == lesson.employerId
                    && progress.spans is list && progress.spans.size() <= 100
                    && progress.playedMs is int && progress.playedAt is int
                    && isWhole(progress.positionS, 0, lesson.durationS)
                    && progress.completed == ((resource != null && resource.data.completed) || progress.playedMs >= 900 * lesson.durationS);
            }

            allow read: if isEmployerOrWorker();
            allow get: if signedIn() && resource == null && progressId.matches(request.auth.uid + '_[^_]+');
            allow create, update: if writesAs(request.resource.data.workerId)
                && progressId == request.auth.uid + '_' + request.resource.data.lessonId
                && takesCourse(request.resource.data.courseId)
                && isProgressIn(get(/databases/$(database)/documents/lessons/$(request.resource.data.lessonId)).data, request.resource.data);
        }

        // ---- Disputes

        // In a report, only its maker stands in these two fields.
        match /disputes/{disputeId} {
            allow read: if isEmployerOrWorker();
        }
    }
}
