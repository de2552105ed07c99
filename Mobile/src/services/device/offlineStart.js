// A phone has the app's code on the device already.
export function prepareOfflineStart() {}
