/** Whether the screen is worked with a mouse alone, which hits smaller targets than a thumb does. */
export const mouseOnly = (): boolean => false;
