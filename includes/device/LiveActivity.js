// Only iOS has live activities.
export async function startLiveActivity() {}

export async function endLiveActivity() {}

export const onLiveActivityTap = () => ({ remove() {} });
