/** Browsers offer only coarse vibration, so the capability is absent. */
export const haptics = undefined;
