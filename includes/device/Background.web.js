// A closed page runs nothing.
export function registerBackgroundWork() {}
