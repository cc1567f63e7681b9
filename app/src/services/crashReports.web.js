// Crashlytics has no web version, so on the web a crash goes no further than the browser's console.
export function startCrashReports() {}
export function reportCrash() {}
export function setCrashMember() {}
