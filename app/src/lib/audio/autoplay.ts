/** Only a browser holds sound back until the first tap. */
export const awaitsFirstTap = (): boolean => false;

export const onNextTap: (tapped: () => void) => void = () => undefined;
