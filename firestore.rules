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

        // size() counts a character such as 𠮷 twice, so those are made narrow first.
        function isText(value, min, max) {
            return value is string && value.size() <= 2 * max
                && isWhole(value.trim().replace('[^\\x{0}-\\x{FFFF}]', '.').size(), min, max);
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
        }

        match /employers/{uid} {
            allow get: if isUser(uid);
        }

        // ---- Alerts

        // ---- Jobs and applications

        // ---- Messages and interviews

        // ---- Contracts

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

        // ---- Payroll

        // ---- The wallet and advances

        // ---- Training

        // ---- Disputes
    }
}
